import { api, type EventView, isFull, type Member } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '../../components/button';
import { confirm } from '../../components/overlays/prompts';
import { rowStyles } from '../../components/row';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { changeEvent } from './change-event';
import type { Answer } from './request-rows';

const ROUTES = { approved: api.approveRequest, declined: api.declineRequest };

interface Props {
  event: EventView;
  member: Member;
  onAnswered: (answer: Answer) => void;
}

export function AnswerButtons({ event, member, onAnswered }: Props): ReactNode {
  const isOnline = useIsOnline();
  const params = { id: event.id, userId: member.id };
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (answer: Answer) => changeEvent(event.id, call(ROUTES[answer], { params })),
    onSuccess(_, answer) {
      void selectionAsync();
      AccessibilityInfo.announceForAccessibility(`${member.displayName} ${answer}`);
      onAnswered(answer);
    },
  });
  const sending = isPending ? variables : null;

  async function decline(): Promise<void> {
    const isSure = await confirm({
      title: `Decline ${member.displayName}?`,
      body: 'They’ll be told, and can’t ask to join this event again.',
      confirmLabel: 'Decline request',
    });
    if (isSure) mutate('declined');
  }

  return (
    <View style={rowStyles.row}>
      <Button
        compact
        kind="secondary"
        label="Decline"
        aria-label={`Decline ${member.displayName}`}
        busy={sending === 'declined'}
        disabled={!isOnline || sending === 'approved'}
        style={rowStyles.words}
        onPress={decline}
      />
      <Button
        compact
        label="Approve"
        aria-label={`Approve ${member.displayName}`}
        busy={sending === 'approved'}
        disabled={!isOnline || sending === 'declined' || isFull(event)}
        style={rowStyles.words}
        onPress={() => mutate('approved')}
      />
    </View>
  );
}
