import type { MemberProfile } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, TextButton } from '../../components/button';
import { Icon, type IconName } from '../../components/icon';
import { rowStyles } from '../../components/row';
import { Text } from '../../components/text';
import { goTo } from '../../core/routing/navigate';
import { size, space, type Tone } from '../../core/theme';
import { AnswerButtons } from './answer-buttons';
import { RequestsLeft } from './requests-left';
import { useFriendActions } from './use-friend-actions';

interface StandingProps {
  icon: IconName;
  tone: Tone;
  label: string;
  children?: ReactNode;
}

function Standing({ icon, tone, label, children }: StandingProps): ReactNode {
  return (
    <View style={styles.standing}>
      <Icon name={icon} tone={tone} />
      <Text variant="lead" tone={tone} aria-live="polite" style={rowStyles.words}>
        {label}
      </Text>
      {children}
    </View>
  );
}

/** The foot of a profile: how the viewer stands with the member, and the next step. */
export function FriendshipBar({ member }: { member: MemberProfile }): ReactNode {
  const buttonFor = useFriendActions(member);
  const unfriend = buttonFor('unfriend');
  const { friendship, conversationId } = member;

  switch (friendship) {
    case 'none':
      return (
        <>
          <RequestsLeft />
          <Button icon="person-add" label="Add friend" {...buttonFor('request')} />
        </>
      );
    case 'sent':
      return (
        <>
          <Standing icon="hourglass" tone="waiting" label="Pending" />
          <Button kind="secondary" label="Cancel request" {...buttonFor('cancel')} />
        </>
      );
    case 'received':
      return (
        <>
          <Standing icon="person-add" tone="accent" label="Wants to be friends" />
          <AnswerButtons member={member} />
        </>
      );
    case 'friends':
      return (
        <>
          <Standing icon="checkmark-circle" tone="going" label="Friends">
            <TextButton
              label="Unfriend"
              tone="muted"
              disabled={unfriend.disabled || unfriend.busy}
              onPress={unfriend.onPress}
            />
          </Standing>
          <Button
            icon="chatbubble"
            label="Message"
            disabled={!conversationId}
            onPress={() => conversationId && goTo('Chat', { conversationId })}
          />
        </>
      );
  }
}

const styles = StyleSheet.create({
  standing: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
  },
});
