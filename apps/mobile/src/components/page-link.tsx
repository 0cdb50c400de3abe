import { pagePaths } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { outside } from '../core/outside';
import { showError } from '../core/toast';

type Page = keyof typeof pagePaths;

export function openPage(page: Page): void {
  const { serverUrl, system } = outside();
  system.openUrl(serverUrl + pagePaths[page]).catch(showError);
}

/** A link to one of the server's pages, inside a sentence whose type it keeps. */
export function PageLink({ page, children }: { page: Page; children: string }): ReactNode {
  return (
    <Text role="link" style={{ textDecorationLine: 'underline' }} onPress={() => openPage(page)}>
      {children}
    </Text>
  );
}
