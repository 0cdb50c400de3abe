import { EVENT_LIMITS } from '@hereabouts/contract';
import { format, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/card';
import { FieldProblem } from '../../components/forms/text-field';
import { SwitchRow } from '../../components/row';
import { describeClock } from '../../core/time/event-times';
import { dayOf, daysAfter, endAfter, hoursAfter, onDayOf } from './form-times';
import { TimeRow } from './time-row';
import { useTimeFields } from './use-time-fields';
import { WeekStrip } from './week-strip';

const { defaultDurationHours, maxLeadDays } = EVENT_LIMITS;

export function WhenFields(): ReactNode {
  const { startAt, endAt, nowThere, problems, setStart, setEnd } = useTimeFields();
  const [openRow, setOpenRow] = useState<string | null>(null);

  /** One picker is unfolded at a time. */
  function rowNamed(title: string): { title: string; isOpen: boolean; onToggle: () => void } {
    const isOpen = openRow === title;
    return { title, isOpen, onToggle: () => setOpenRow(isOpen ? null : title) };
  }

  return (
    <>
      <WeekStrip today={nowThere} value={startAt} onChange={setStart} />
      <Card tight>
        <TimeRow
          {...rowNamed('Date')}
          icon="calendar"
          shown={format(parseISO(dayOf(startAt)), 'EEE, MMM d')}
          mode="date"
          value={startAt}
          range={{ earliest: nowThere, latest: daysAfter(nowThere, maxLeadDays) }}
          onChange={(day) => setStart(onDayOf(day, startAt))}
        />
        <TimeRow
          {...rowNamed('Starts')}
          icon="time"
          shown={describeClock(startAt)}
          mode="time"
          value={startAt}
          onChange={(time) => setStart(onDayOf(startAt, time))}
        />
        <FieldProblem problem={problems.startAt} />
      </Card>
      <Card tight>
        <SwitchRow
          title="Set an end time"
          caption={`Without one, it ends after ${defaultDurationHours} hours`}
          value={endAt !== null}
          onChange={(hasEnd) => setEnd(hasEnd ? hoursAfter(startAt, defaultDurationHours) : null)}
        />
        {endAt && (
          <TimeRow
            {...rowNamed('Ends')}
            icon="flag"
            caption={dayOf(endAt) === dayOf(startAt) ? null : 'The next day'}
            shown={describeClock(endAt)}
            mode="time"
            value={endAt}
            onChange={(time) => setEnd(endAfter(startAt, time))}
          />
        )}
        <FieldProblem problem={problems.endAt} />
      </Card>
    </>
  );
}
