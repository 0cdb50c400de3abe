import type { Member } from '@hereabouts/contract';
import { differenceInCalendarDays, format, formatISO, isSameYear } from 'date-fns';
import { describeClock } from '../../core/time/event-times';

export const UNAVAILABLE = 'Message unavailable';
export const DELETED = 'Message deleted';

export function nameOf(member: Pick<Member, 'id' | 'displayName'>, myId: string): string {
  return member.id === myId ? 'You' : member.displayName;
}

/** A message on one line. One without text is a photo. */
export function excerptOf(text: string | null): string {
  return text?.trim().replace(/\s+/g, ' ') || 'Photo';
}

export function describeSentClock(time: string): string {
  return describeClock(formatISO(time));
}

/** "Today", "Yesterday", "Monday", "Mar 20" or "Mar 20, 2026", by the phone's calendar. */
export function describeSentDay(time: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return format(time, 'EEEE');
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

const LETTER = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana and their neighbours, with their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The first letter decides, as in Unicode's own rule for a paragraph. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text.match(LETTER)?.[0] ?? '');
}

const DIRECTIONS = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
} as const;

/** The style that makes a member's text run its own way, whatever the phone's language. */
export function directionOf(text: string): (typeof DIRECTIONS)['ltr' | 'rtl'] {
  return isRightToLeft(text) ? DIRECTIONS.rtl : DIRECTIONS.ltr;
}
