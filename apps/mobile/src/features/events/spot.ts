import { api, type Point, type Spot } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { addMinutes } from 'date-fns';
import { queryClient, queryFor } from '../../core/cache/queries';
import { offsetMinutesOf } from '../../core/time/event-times';
import { fromUtc } from '../../core/time/wall-clock';
import type { WallClock } from '../../device/date-picker';

/** The name and time zone under the pin, once the server has said. */
export function useSpot(location: Point): Spot | undefined {
  return useQuery(queryFor(api.describeSpot, { body: location })).data;
}

export function knownSpot(location: Point): Spot | undefined {
  return queryClient.getQueryData(queryFor(api.describeSpot, { body: location }).queryKey);
}

/** What the clocks read at the spot. Without one, this is the phone's own clock. */
export function clockAt(spot: Spot | undefined, now: Date): WallClock {
  const offsetMinutes = spot ? offsetMinutesOf(spot.localTime) : -now.getTimezoneOffset();
  return fromUtc(addMinutes(now, offsetMinutes));
}
