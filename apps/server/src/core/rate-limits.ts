import type { Rate } from '@hereabouts/contract';
import { formatDistanceStrict } from 'date-fns';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

export interface RateLimits {
  /** Counts one use of the limit called `name` by `caller`, and refuses once `rate` is used up. */
  spend: (name: string, caller: string, rate: Rate) => Promise<void>;
}

type Limiter = RateLimiterMemory | RateLimiterRedis;

/** With `redis`, all servers count together. While it is away, each counts for itself. */
export function createRateLimits(redis?: Redis): RateLimits {
  const limiters = new Map<string, Limiter>();

  function createLimiter(name: string, { count, seconds }: Rate): Limiter {
    const options = { keyPrefix: `rate:${name}`, points: count, duration: seconds };
    const own = new RateLimiterMemory(options);
    if (!redis) return own;
    return new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: own });
  }

  return {
    async spend(name, caller, rate) {
      const limiter = limiters.get(name) ?? createLimiter(name, rate);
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
