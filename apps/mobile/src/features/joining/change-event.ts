import type { EventView } from '@hereabouts/contract';
import { refreshEvent, storeEvent } from '../../core/cache/events';

/**
 * Shows the outcome of a write to an event. A failure reads the event again before it is thrown:
 * a refusal means that the screen was out of date, and a call with no answer may have landed.
 */
export async function changeEvent(eventId: string, write: Promise<EventView>): Promise<void> {
  try {
    await storeEvent(await write);
  } catch (error) {
    await refreshEvent(eventId);
    throw error;
  }
}
