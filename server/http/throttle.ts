import { getTableName } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ErrorCode } from '@/lib/contract/errors';

import { throttles } from '../db/schema';
import { hashText } from '../hash-text';
import { ApiError } from './api-error';
import { getAddressKey } from './client-address';

export interface ThrottleOptions {
  name: string;
  limit: number;
  windowSeconds: number;
  code?: ErrorCode;
}

/** A fixed-window counter in the database, shared by all instances. */
export interface Throttle {
  /** Counts one use and returns the remaining count. Throws an ApiError past the limit. */
  consume(key: string): Promise<number>;
  refund(key: string): Promise<void>;
  reset(key: string): Promise<void>;
  getRemaining(key: string): Promise<number>;
}

export function createThrottle(
  pool: Pool,
  { name, limit, windowSeconds, code = 'rate_limited' }: ThrottleOptions,
): Throttle {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(throttles),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  // Keys are hashed: they contain e-mail and IP addresses, and the column holds 255 characters.
  return {
    async consume(key) {
      try {
        return (await limiter.consume(hashText(key))).remainingPoints;
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const message = `Limit "${name}" of ${limit} per ${windowSeconds} s exceeded`;
        throw new ApiError(code, message, Math.ceil(rejection.msBeforeNext / 1000));
      }
    },
    async refund(key) {
      await limiter.reward(hashText(key));
    },
    async reset(key) {
      await limiter.delete(hashText(key));
    },
    async getRemaining(key) {
      return (await limiter.get(hashText(key)))?.remainingPoints ?? limit;
    },
  };
}

/** Throttles every route of `scope` by client address, before the body is read. */
export function throttleByAddress(
  scope: FastifyInstance,
  pool: Pool,
  options: ThrottleOptions,
): void {
  const throttle = createThrottle(pool, options);
  scope.addHook('onRequest', async (request) => {
    await throttle.consume(getAddressKey(request.ip));
  });
}
