import { type MapContent, type MapEvent, MAX_PINS } from '@hereabouts/contract';

/**
 * A reply replaces the known events that it was asked about. Others are kept while there is room,
 * newest first, so that the map has pins to show for a pan back, a wider filter or no network.
 */
export function mergeReply(
  known: MapContent,
  reply: MapContent,
  wasAskedAbout: (event: MapEvent) => boolean,
): MapContent {
  const repliedIds = new Set(reply.events.map(({ id }) => id));
  const others = known.events.filter((event) => !repliedIds.has(event.id) && !wasAskedAbout(event));
  return { events: [...reply.events, ...others].slice(0, MAX_PINS), cells: reply.cells };
}
