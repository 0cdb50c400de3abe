import { appPaths, type EventView } from '@hereabouts/contract';
import { subHours } from 'date-fns';
import { describeStartClock } from '../../core/time/event-times';
import type { Reminder } from '../../device/notifications';

/** One reminder, an hour ahead, for each event that the member is going to. */
export function remindersFor(plans: EventView[], now: Date): Reminder[] {
  return plans
    .filter(({ participation, status }) => participation === 'joined' && status === 'scheduled')
    .map((event) => ({
      at: subHours(event.startAt, 1),
      title: event.title,
      body: `Starts at ${describeStartClock(event)} · ${event.placeName}`,
      path: appPaths.event(event.id),
    }))
    .filter(({ at }) => at > now);
}
