import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../hmac.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMinutes: number;
}

/** Uses a connection of its own, so call it before opening a transaction. */
export interface RateLimiter {
  /** Counts one request by `subject`, and throws a 429 past the limit. */
  countRequest(limit: RateLimit, subject: string): Promise<void>;
  resetCount(limit: RateLimit, subject: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  function createStore({ name, maxRequests, windowMinutes }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxRequests,
      duration: windowMinutes * 60,
    });
  }

  // Subjects are e-mail and IP addresses, which must not be stored.
  const hashSubject = (subject: string): string => computeHmac(secret, ['rate-limit', subject]);

  return {
    async countRequest(limit, subject) {
      try {
        await createStore(limit).consume(hashSubject(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `Rate limit "${limit.name}" exceeded: ${limit.maxRequests} requests per ${limit.windowMinutes} minutes.`;
        throw new ApiError(429, 'rate_limited', message, {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        });
      }
    },

    async resetCount(limit, subject) {
      await createStore(limit).delete(hashSubject(subject));
    },
  };
}
