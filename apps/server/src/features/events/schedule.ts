import { endProblem, finishOf, type NewEvent, startProblem } from '@hereabouts/contract';
import { isSameSecond } from 'date-fns';
import { invalidField } from '../../core/refusal';
import type { EventRow } from '../../core/tables/events';
import { instantOf, readsAs } from './times';

const ENDS_IN_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

type Schedule = Pick<EventRow, 'startAt' | 'endAt' | 'finishAt'>;

interface Setting {
  timeZone: string;
  now: Date;
  /** The event's times before this edit. */
  current?: Schedule;
}

/** A time that is sent back as it was shown keeps its instant, even in an hour that comes twice. */
function readTime(field: 'startAt' | 'endAt', time: string, { timeZone, current }: Setting): Date {
  const kept = current?.[field];
  if (ENDS_IN_OFFSET.test(time)) return kept && isSameSecond(kept, time) ? kept : new Date(time);
  if (kept && readsAs(time, timeZone, kept)) return kept;

  const instant = instantOf(time, timeZone);
  if (instant) return instant;
  throw invalidField(field, 'The clocks go forward that night and skip this time. Choose another');
}

/** Reads the times that a host sent, and refuses any that break a rule. */
export function toSchedule(sent: Pick<NewEvent, 'startAt' | 'endAt'>, setting: Setting): Schedule {
  const startAt = readTime('startAt', sent.startAt, setting);
  const isNewStart = startAt !== setting.current?.startAt;
  const badStart = isNewStart && startProblem(startAt, setting.now);
  if (badStart) throw invalidField('startAt', badStart);

  const endAt = sent.endAt ? readTime('endAt', sent.endAt, setting) : null;
  const badEnd = endAt && endProblem(startAt, endAt);
  if (badEnd) throw invalidField('endAt', badEnd);

  // An ended event cannot be edited, so a slip here could not be undone.
  const finishAt = finishOf(startAt, endAt);
  if (finishAt <= setting.now) throw invalidField('endAt', 'Choose an end that is still to come');
  return { startAt, endAt, finishAt };
}
