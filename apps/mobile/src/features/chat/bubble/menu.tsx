import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type MenuAction, type MenuItem, showMenu } from '../../../components/overlays/prompts';
import { Text } from '../../../components/text';
import { useMe } from '../../../core/session/session-state';
import { space } from '../../../core/theme';
import { dotted } from '../../../core/words';
import { useMemberColor } from '../member-color';
import { directionOf, excerptOf } from '../words';
import { type ActionName, type Actions, openLink } from './actions';
import type { BubbleContent } from './content';
import { splitAtLinks } from './links';

const ACTIONS: Record<ActionName, MenuItem> = {
  reply: { icon: 'arrow-undo', title: 'Reply' },
  goToOriginal: { icon: 'arrow-up', title: 'Go to original' },
  openPhoto: { icon: 'expand', title: 'Open photo' },
  copy: { icon: 'copy', title: 'Copy' },
  delete: { icon: 'trash', title: 'Delete', danger: true },
  report: { icon: 'flag', title: 'Report', danger: true },
};

function offer(actions: Actions, names: ActionName[]): MenuAction[] {
  return names.flatMap((name) => {
    const run = actions[name];
    return run ? [{ ...ACTIONS[name], run }] : [];
  });
}

/** The sheet may cover the bubble, so it repeats which message it is about. */
function MenuSubject({ content }: { content: BubbleContent }): ReactNode {
  const { author, text, clock } = content;
  const myId = useMe().id;
  const color = useMemberColor(author?.id ?? myId);
  const excerpt = excerptOf(text);

  return (
    <View style={{ paddingLeft: space.md, borderLeftWidth: 3, borderColor: color }}>
      <Text variant="label" numberOfLines={1} style={{ color }}>
        {dotted(author?.displayName ?? 'You', clock)}
      </Text>
      <Text numberOfLines={3} style={directionOf(excerpt)}>
        {excerpt}
      </Text>
    </View>
  );
}

export function showMessageMenu(actions: Actions, content: BubbleContent): void {
  const offered = offer(actions, ['reply', 'copy', 'delete', 'report']);
  if (offered.length === 0) return;
  void impactAsync(ImpactFeedbackStyle.Medium);
  void showMenu(offered, <MenuSubject content={content} />);
}

/** A screen reader takes a bubble as one element, so all that can be tapped in it is an action. */
export function spokenActions(actions: Actions, text: string | null): MenuAction[] {
  const links = splitAtLinks(text ?? '').flatMap(({ text: address, url }): MenuAction[] =>
    url ? [{ icon: 'link', title: `Open ${address}`, run: () => openLink(url) }] : [],
  );
  return [
    ...offer(actions, ['reply', 'goToOriginal', 'openPhoto']),
    ...links,
    ...offer(actions, ['copy', 'delete', 'report']),
  ];
}
