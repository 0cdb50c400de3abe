import { api, type EventView } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { confirm } from '../../components/overlays/prompts';
import { storeEvent } from '../../core/cache/events';
import { call } from '../../core/server/http';
import { showDone } from '../../core/toast';

/** Returns the host's Cancel action, which asks first. */
export function useCancelEvent(event: EventView): () => Promise<void> {
  const { mutate } = useMutation({
    mutationFn: () => call(api.cancelEvent, { params: { id: event.id } }),
    async onSuccess(cancelled) {
      await storeEvent(cancelled);
      showDone('Event cancelled');
    },
  });

  return async () => {
    const hasGuests = event.participantCount > 1;
    const isSure = await confirm({
      title: 'Cancel this event?',
      body: hasGuests
        ? 'We’ll tell everyone who’s going, and the chat becomes read-only. This can’t be undone.'
        : 'It leaves the map, and this can’t be undone.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
    });
    if (isSure) mutate();
  };
}
