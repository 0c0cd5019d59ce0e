import { RateLimiterMemory } from 'rate-limiter-flexible';
import {
  getRetryAfterSeconds,
  type RateLimit,
  type RateLimiter,
} from '../infrastructure/rate-limiter';
import { ApiError } from './api-error';

function assertWithinLimit(rateLimit: RateLimit, retryAfterSeconds: number | null): void {
  if (retryAfterSeconds === null) return;
  const { name, maxCount, windowSeconds } = rateLimit;
  throw new ApiError('rate_limited', `${name} allows ${maxCount} in ${windowSeconds} s`, {
    retryAfterSeconds,
  });
}

/** Takes its own database connection, so call it outside a transaction. */
export async function enforceRateLimit(
  rateLimiter: RateLimiter,
  rateLimit: RateLimit,
  subject: string,
): Promise<void> {
  assertWithinLimit(rateLimit, await rateLimiter.consume(rateLimit, subject));
}

/** The limit on all requests counts in each process, so that a read costs no database write. */
export function createRequestThrottle(maxCount: number): (subject: string) => Promise<void> {
  const rateLimit = { name: 'requests', maxCount, windowSeconds: 60 };
  const limiter = new RateLimiterMemory({ points: maxCount, duration: rateLimit.windowSeconds });
  return async (subject) => {
    assertWithinLimit(rateLimit, await getRetryAfterSeconds(limiter.consume(subject)));
  };
}
