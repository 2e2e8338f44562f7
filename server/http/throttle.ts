import { and, getTableName, like, sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { ErrorCode } from '@/lib/contract/errors';

import type { Database } from '../db/database';
import { throttles } from '../db/schema';
import { hashText } from '../hash-text';
import { ApiError } from './api-error';
import { batchIncrements } from './batch-increments';

interface ThrottleOptions {
  name: string;
  limit: number;
  windowSeconds: number;
  code?: ErrorCode;
}

export interface Allowance {
  remainingCount: number;
  /** Seconds until the window ends, or 0 when none has started. */
  resetSeconds: number;
}

/** A fixed-window counter in the database, shared by all instances. */
export interface Throttle {
  /** Counts one use and returns the remaining count. Throws an ApiError past the limit. */
  consume(...keyParts: string[]): Promise<number>;
  refund(...keyParts: string[]): Promise<void>;
  reset(...keyParts: string[]): Promise<void>;
  getAllowance(...keyParts: string[]): Promise<Allowance>;
}

/** Parts are hashed: they are e-mail and IP addresses, and the column holds 255 characters. */
function formatKey(keyParts: string[]): string {
  return keyParts.map(hashText).join(':');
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

  // `penalty` adds points like `consume`, but does not reject past the limit.
  const incrementCounter = batchIncrements((key, points) => limiter.penalty(key, points));

  return {
    async consume(...keyParts) {
      const { consumedPoints, msBeforeNext } = await incrementCounter(formatKey(keyParts));
      if (consumedPoints <= limit) return limit - consumedPoints;
      const message = `Limit "${name}" of ${limit} per ${windowSeconds} s exceeded`;
      throw new ApiError(code, message, Math.ceil(msBeforeNext / 1000));
    },
    async refund(...keyParts) {
      await limiter.reward(formatKey(keyParts));
    },
    async reset(...keyParts) {
      await limiter.delete(formatKey(keyParts));
    },
    async getAllowance(...keyParts) {
      const counter = await limiter.get(formatKey(keyParts));
      return {
        remainingCount: counter?.remainingPoints ?? limit,
        resetSeconds: Math.ceil((counter?.msBeforeNext ?? 0) / 1000),
      };
    },
  };
}

/** Deletes each counter whose key has `keyPart`, in throttles whose name starts with `namePrefix`. */
export async function deleteCounters(
  db: Database,
  keyPart: string,
  namePrefix = '',
): Promise<void> {
  const hasKeyPart = sql`strpos(${throttles.key}, ${hashText(keyPart)}) > 0`;
  await db.delete(throttles).where(and(like(throttles.key, `${namePrefix}%`), hasKeyPart));
}
