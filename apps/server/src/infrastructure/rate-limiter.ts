import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database';
import { computeKeyedHash } from './keyed-hash';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `subject`. Returns the seconds to wait, or null within the limit. */
  consume(rateLimit: RateLimit, subject: string): Promise<number | null>;
}

export async function getRetryAfterSeconds(consumption: Promise<unknown>): Promise<number | null> {
  try {
    await consumption;
    return null;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return Math.ceil(rejection.msBeforeNext / 1000);
    throw rejection;
  }
}

/** Subjects are stored as keyed hashes, so the table holds no address or user id. */
export function createRateLimiter(database: Database, secret: string): RateLimiter {
  return {
    consume({ name, maxCount, windowSeconds }, subject) {
      const limiter = new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      return getRetryAfterSeconds(limiter.consume(computeKeyedHash(secret, name, subject)));
    },
  };
}
