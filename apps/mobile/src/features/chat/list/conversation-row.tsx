import type { Conversation } from '@hereabouts/contract';
import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryMark } from '../../../components/category';
import { CountBadge } from '../../../components/count-badge';
import { Icon } from '../../../components/icon';
import { Avatar } from '../../../components/members/avatar';
import { MemberName } from '../../../components/members/member-row';
import { rowStyles } from '../../../components/row';
import { Tappable } from '../../../components/tappable';
import { Text } from '../../../components/text';
import { goTo } from '../../../core/routing/navigate';
import { useMe } from '../../../core/session/session-state';
import { size, space } from '../../../core/theme';
import { useDraft } from '../composer/drafts';
import { useOutgoing } from '../outbox/outbox';
import { describeSentClock, describeSentDay } from '../words';
import { lastLineOf } from './last-line';

function describeWhen(time: string, now: Date): string {
  return isSameDay(time, now) ? describeSentClock(time) : describeSentDay(time, now);
}

interface Props {
  conversation: Conversation;
  now: Date;
}

export function ConversationRow({ conversation, now }: Props): ReactNode {
  const { id, title, category, member, readOnlyReason, lastMessageAt, unreadCount } = conversation;
  const unsent = { draft: useDraft(id), outgoing: useOutgoing(id) };
  const { words, tone, icon } = lastLineOf(conversation, unsent, useMe().id);
  const when = lastMessageAt && describeWhen(lastMessageAt, now);
  const unread = unreadCount > 0 && `${unreadCount} unread`;

  return (
    <Tappable
      aria-label={[title, readOnlyReason && 'read-only', unread, words, when]
        .filter(Boolean)
        .join(', ')}
      style={[rowStyles.row, styles.row]}
      onPress={() => goTo('Chat', { conversationId: id })}
    >
      {category && <CategoryMark category={category} size={size.touch} />}
      {member && <Avatar member={member} size={size.touch} />}
      <View style={rowStyles.words}>
        <View style={styles.line}>
          <MemberName member={{ displayName: title, verified: member?.verified ?? false }} />
          {readOnlyReason && <Icon name="lock-closed" size={13} tone="muted" />}
          <Text variant="small" tone={unread ? 'accent' : 'muted'} style={styles.when}>
            {when}
          </Text>
        </View>
        <View style={styles.line}>
          {icon && <Icon name={icon} size={14} tone={tone} />}
          <Text variant="small" tone={tone} numberOfLines={1} style={styles.lastLine}>
            {words}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 66, paddingVertical: space.sm },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  when: { flexShrink: 0, marginLeft: 'auto', paddingLeft: space.xs },
  lastLine: { flex: 1, textAlign: 'left' },
});
