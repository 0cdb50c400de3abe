import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { openPage } from '../../components/page-link';
import { Row } from '../../components/row';
import { queryFor } from '../../core/cache/queries';
import { outside } from '../../core/outside';
import { showDone } from '../../core/toast';

async function writeTo(email: string): Promise<void> {
  try {
    await outside().system.openUrl(`mailto:${email}`);
  } catch {
    // The phone has no mail app.
    await setStringAsync(email);
    showDone('Address copied');
  }
}

/** Until the address has loaded, it leads to the Support page. */
export function ContactRow(): ReactNode {
  const email = useQuery(queryFor(api.getContact)).data?.email;
  return (
    <Row
      icon="mail"
      title="Ask us to look again"
      caption={email}
      onPress={() => (email ? writeTo(email) : openPage('support'))}
    />
  );
}
