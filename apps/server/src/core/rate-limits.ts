import type { Rate } from '@hereabouts/contract';
import { formatDistanceStrict } from 'date-fns';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

export interface RateLimits {
  /** Counts one use of the limit called `name` by `caller`, and refuses once `rate` is used up. */
  spend: (name: string, caller: string, rate: Rate) => Promise<void>;
}

export function createRateLimits(): RateLimits {
  const limiters = new Map<string, RateLimiterMemory>();

  return {
    async spend(name, caller, { count, seconds }) {
      const limiter =
        limiters.get(name) ?? new RateLimiterMemory({ points: count, duration: seconds });
      limiters.set(name, limiter);

      try {
        await limiter.consume(caller);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const wait = formatDistanceStrict(0, error.msBeforeNext, { roundingMethod: 'ceil' });
        throw new Refusal('rate_limited', `That’s too many for now. Try again in ${wait}.`);
      }
    },
  };
}
