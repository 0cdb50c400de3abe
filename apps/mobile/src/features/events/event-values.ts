import { type EventChanges, eventFieldsSchema, type EventView } from '@hereabouts/contract';
import type { z } from 'zod';
import { wallClockOf } from '../../core/time/wall-clock';

/** The form's fields. Both times are wall-clock times at the event's place. */
export const eventValuesSchema = eventFieldsSchema.required();
export type EventValues = z.infer<typeof eventValuesSchema>;

export function toValues(event: EventView): EventValues {
  return {
    title: event.title,
    category: event.category,
    description: event.description ?? '',
    coverUrl: event.coverUrl,
    startAt: wallClockOf(event.startAt),
    endAt: event.endAt && wallClockOf(event.endAt),
    location: event.location,
    placeName: event.placeName ?? '',
    visibility: event.visibility,
    maxParticipants: event.maxParticipants,
  };
}

/** Only what the host changed, so that saving cannot undo an edit made elsewhere. */
export function changesBetween(before: EventValues, after: EventValues): EventChanges {
  const changed = eventValuesSchema
    .keyof()
    .options.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
  // The pin may be in another time zone now, where the times must read as the form shows them.
  if (changed.includes('location')) changed.push('startAt', 'endAt');
  return Object.fromEntries(changed.map((name) => [name, after[name]]));
}
