import { api } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Row } from '../../components/row';
import { storeEvent, useEvent } from '../../core/events';
import { call } from '../../core/http';
import { goTo } from '../../core/navigate';
import { space } from '../../core/theme';

/** The whole content of the map's preview card, padding included. */
export function EventPreview({ eventId }: { eventId: string }): ReactNode {
  const { data: event } = useEvent(eventId);
  const join = useMutation({
    mutationFn: () => call(api.joinEvent, { params: { id: eventId } }),
    onSuccess: storeEvent,
  });

  return (
    <View style={{ gap: space.md, padding: space.gutter }}>
      <Row title={event?.title ?? ''} onPress={() => goTo('Event', { eventId })} />
      <Button label="Join" busy={join.isPending} onPress={() => join.mutate()} />
    </View>
  );
}
