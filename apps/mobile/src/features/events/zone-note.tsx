import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Banner } from '../../components/states/banner';
import { describeClock, describeZone } from '../../core/time/event-times';
import { useNow } from '../../core/time/use-now';
import type { EventValues } from './event-values';
import { clockAt, useSpot } from './spot';

/** Says whose clock the times go by, when it is not the phone's. */
export function ZoneNote(): ReactNode {
  const { control } = useFormContext<EventValues>();
  const [location, startAt] = useWatch({ control, name: ['location', 'startAt'] });
  const spot = useSpot(location);
  const nowThere = describeClock(clockAt(spot, useNow()));

  const zone = spot && describeZone({ startAt: spot.localTime, timeZone: spot.timeZone });
  if (!zone) return null;
  return (
    <Banner
      icon="globe"
      message={`Starts at ${describeClock(startAt)} ${zone}. It’s ${nowThere} there now.`}
    />
  );
}
