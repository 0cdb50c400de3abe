import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useNow } from '../../core/time/use-now';
import type { WallClock } from '../../device/date-picker';
import type { EventValues } from './event-values';
import { moveStart, type Times } from './form-times';
import { clockAt, useSpot } from './spot';

interface TimeFields extends Times {
  /** What the clocks read under the pin. */
  nowThere: WallClock;
  problems: { startAt?: string; endAt?: string };
  setStart: (startAt: WallClock) => void;
  setEnd: (endAt: WallClock | null) => void;
}

export function useTimeFields(): TimeFields {
  const { control, trigger } = useFormContext<EventValues>();
  const start = useController({ control, name: 'startAt' });
  const end = useController({ control, name: 'endAt' });
  const spot = useSpot(useWatch({ control, name: 'location' }));
  const times = { startAt: start.field.value, endAt: end.field.value };

  function setTimes({ startAt, endAt }: Times): void {
    start.field.onChange(startAt);
    end.field.onChange(endAt);
    void trigger(['startAt', 'endAt']);
  }

  return {
    ...times,
    nowThere: clockAt(spot, useNow()),
    problems: { startAt: start.fieldState.error?.message, endAt: end.fieldState.error?.message },
    setStart: (startAt) => setTimes(moveStart(times, startAt)),
    setEnd: (endAt) => setTimes({ ...times, endAt }),
  };
}
