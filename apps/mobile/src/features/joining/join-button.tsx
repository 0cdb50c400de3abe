import { api, type EventView, isFull } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { describeError, hasCode } from '../../core/server/failure';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { changeEvent } from './change-event';
import { useOnChange } from './use-on-change';

function describeFailure(error: Error): string {
  return hasCode(error, 'event_full') ? 'Someone just took the last seat.' : describeError(error);
}

function describeObstacle(hasRoom: boolean, isOnline: boolean): string | null {
  if (!hasRoom) return 'A seat opens here as soon as someone leaves.';
  return isOnline ? null : 'You’re offline. Connect to join.';
}

/** One tap, with no question. Nothing is claimed until the server agrees. */
export function JoinButton({ event }: { event: EventView }): ReactNode {
  const { id } = event;
  const isOnline = useIsOnline();
  const hasRoom = !isFull(event);
  const canJoin = hasRoom && isOnline;
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => changeEvent(id, call(api.joinEvent, { params: { id } })),
    // Said beside the button. If the join landed after all, both are gone by then.
    onError: () => undefined,
  });

  const failure = error && describeFailure(error);
  useOnChange(failure, () => {
    if (failure) AccessibilityInfo.announceForAccessibility(failure);
  });
  // A freed seat or a new connection makes the last failure old news.
  useOnChange(canJoin, () => {
    if (canJoin && failure) reset();
  });

  const hint = (isOnline && failure) || describeObstacle(hasRoom, isOnline);
  const invitation = event.visibility === 'private' ? 'Request to join' : 'Join';

  return (
    <>
      {hint && (
        <Text variant="small" tone={hint === failure ? 'waiting' : 'muted'} centered>
          {hint}
        </Text>
      )}
      <Button
        label={hasRoom ? invitation : 'Full'}
        busy={isPending}
        disabled={!canJoin}
        onPress={() => mutate()}
      />
    </>
  );
}
