import { type Conversation, READ_ONLY_WORDS, type ReadOnlyReason } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Scroll } from '../../../components/layout/scroll';
import { rowStyles } from '../../../components/row';
import { EmptyState } from '../../../components/states/empty-state';
import { Bone, Skeleton } from '../../../components/states/skeleton';
import { Text } from '../../../components/text';
import { goToTab } from '../../../core/routing/navigate';
import { space } from '../../../core/theme';
import { MessageRow } from '../bubble/message-row';
import type { Outgoing } from '../outbox/outgoing';

export function RoomSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <Bone width="62%" height={64} />
      <Bone width="45%" height={44} />
      <View style={styles.own}>
        <Bone width="55%" height={44} />
      </View>
      <Bone width="70%" height={84} />
    </Skeleton>
  );
}

export function EmptyRoom({ conversation }: { conversation: Conversation }): ReactNode {
  const { member, readOnlyReason } = conversation;
  const invitation = member
    ? `Say hello to ${member.displayName}.`
    : 'Say hello, and agree on where to meet. Everyone who joins can read this chat.';
  return (
    <Scroll>
      <EmptyState
        icon="chatbubbles"
        title="No messages yet"
        body={readOnlyReason ? undefined : invitation}
      />
    </Scroll>
  );
}

/** What the member wrote and could not send stays here for them to copy. */
export function LostRoom({ outgoing }: { outgoing: Outgoing[] }): ReactNode {
  return (
    <Scroll contentContainerStyle={styles.lost}>
      <EmptyState
        icon="eye-off"
        title="This chat isn’t available"
        body="Only its members can read it."
        action={{ label: 'See your chats', onPress: () => goToTab('Chats') }}
      />
      {outgoing.map((message) => (
        <MessageRow
          key={message.clientId}
          message={message}
          startsGroup
          endsGroup
          seenBy={0}
          isHighlighted={false}
          surroundings={{ isGroup: false, canReply: false }}
        />
      ))}
    </Scroll>
  );
}

export function ReadOnlyNote({ reason }: { reason: ReadOnlyReason }): ReactNode {
  return (
    <View aria-live="polite" style={rowStyles.row}>
      <Icon name="lock-closed" size={18} tone="muted" />
      <Text variant="small" tone="muted" style={rowStyles.words}>
        {READ_ONLY_WORDS[reason]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: space.md, padding: space.gutter },
  own: { alignItems: 'flex-end' },
  lost: { gap: 0, paddingHorizontal: 0 },
});
