import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config.ts';
import { Problem } from './problem.ts';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

interface RateLimit {
  /** Counts one use, and refuses with a 429 past the limit. */
  spend(key: string): Promise<void>;
  /** Takes back a use that turned out to be no guess. */
  refund(key: string): Promise<void>;
  clear(key: string): Promise<void>;
}

function rateLimit(points: number, seconds: number): RateLimit {
  const limiter = new RateLimiterMemory({ points, duration: seconds });
  return {
    async spend(key) {
      try {
        await limiter.consume(key);
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const minutes = Math.max(1, Math.ceil(refusal.msBeforeNext / 60_000));
        throw new Problem('too_many_requests', { values: { minutes } });
      }
    },
    async refund(key) {
      await limiter.reward(key);
    },
    async clear(key) {
      await limiter.delete(key);
    },
  };
}

const limitsFor = (config: Config) => ({
  requestsByMember: rateLimit(config.REQUESTS_PER_MINUTE, MINUTE),
  // Limits by network address leave room for a whole school behind one router.
  signedOutReadsByAddress: rateLimit(config.PUBLIC_READS_PER_MINUTE, MINUTE),
  signedOutWritesByAddress: rateLimit(5000, 10 * MINUTE),
  codesSentByAddress: rateLimit(600, HOUR),
  inviteGuessesByAddress: rateLimit(2000, 15 * MINUTE),
  passwordGuessesByAccount: rateLimit(10, 15 * MINUTE),
  codesSentByContactHourly: rateLimit(5, HOUR),
  codesSentByContactDaily: rateLimit(10, 24 * HOUR),
});

export type RateLimits = ReturnType<typeof limitsFor>;

export function createRateLimits(config: Config): RateLimits {
  return limitsFor(config);
}
