import { api, EVENT_LIMITS, type EventView, isFull } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { space } from '../../core/theme';
import { changeEvent } from './change-event';
import { SeatSummary } from './seat-meter';

function RaiseLimitButton({ event: { id, participantCount } }: { event: EventView }): ReactNode {
  const isOnline = useIsOnline();
  const maxParticipants =
    participantCount < EVENT_LIMITS.participants.max ? participantCount + 1 : null;
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      changeEvent(id, call(api.updateEvent, { params: { id }, body: { maxParticipants } })),
  });

  return (
    <Button
      compact
      kind="secondary"
      icon="add"
      label={maxParticipants ? `Raise the limit to ${maxParticipants}` : 'Remove the limit'}
      busy={isPending}
      disabled={!isOnline}
      onPress={() => mutate()}
    />
  );
}

/** The seats, above a list of members. A host with no seat for those waiting can add one. */
export function CapacityCard({ event }: { event: EventView }): ReactNode {
  return (
    <Card style={{ marginBottom: space.md }}>
      <SeatSummary event={event} />
      {event.pendingRequestCount > 0 && isFull(event) && <RaiseLimitButton event={event} />}
    </Card>
  );
}
