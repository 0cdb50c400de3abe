import { BOOST_LIMITS, type Me, nextBoostAt } from '@hereabouts/contract';
import { differenceInMinutes, differenceInSeconds } from 'date-fns';

export const BOOST_SECONDS = BOOST_LIMITS.minutes * 60;
const ROUND_UP = { roundingMethod: 'ceil' } as const;

export type BoostState =
  | { phase: 'locked' | 'ready' }
  | { phase: 'running'; secondsLeft: number }
  | { phase: 'spent'; minutesToNext: number };

export function boostStateAt(me: Pick<Me, 'isPremium' | 'boostedUntil'>, now: Date): BoostState {
  if (!me.isPremium) return { phase: 'locked' };
  if (!me.boostedUntil) return { phase: 'ready' };

  const end = new Date(me.boostedUntil);
  // The phone's clock may be a little behind the server's.
  const secondsLeft = Math.min(BOOST_SECONDS, differenceInSeconds(end, now, ROUND_UP));
  if (secondsLeft > 0) return { phase: 'running', secondsLeft };

  const minutesToNext = differenceInMinutes(nextBoostAt(end), now, ROUND_UP);
  return minutesToNext > 0 ? { phase: 'spent', minutesToNext } : { phase: 'ready' };
}

/** "29:05". */
export function describeCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function describeBoost(boost: BoostState): string {
  switch (boost.phase) {
    case 'running':
      return `On for ${Math.ceil(boost.secondsLeft / 60)} more min`;
    case 'spent': {
      const hours = Math.floor(boost.minutesToNext / 60);
      return `Next boost in ${hours > 0 ? `${hours} h ` : ''}${boost.minutesToNext % 60} min`;
    }
    default:
      return `Be first in People for ${BOOST_LIMITS.minutes} minutes`;
  }
}
