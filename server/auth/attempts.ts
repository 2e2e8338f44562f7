import { randomInt, randomUUID } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type VerifyRequest } from '@/lib/contract/auth';

import type { Database } from '../db/database';
import { attempts, type AttemptRow } from '../db/schema';
import { hashText } from '../hash-text';
import { ApiError } from '../http/api-error';

const MAX_GUESS_COUNT = 5;
const NEW_CODE_EXPIRY = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** The attempt id is stored only as a hash, so a copy of the table cannot be searched for codes. */
function hashCode(attemptId: string, code: string): string {
  return hashText(`${attemptId}:${code}`);
}

/** Returns the new attempt's id. */
export async function createAttempt(
  db: Database,
  attempt: Pick<AttemptRow, 'purpose' | 'email' | 'passwordHash'>,
  code: string,
): Promise<string> {
  const attemptId = randomUUID();
  await db.insert(attempts).values({
    ...attempt,
    idHash: hashText(attemptId),
    codeHash: hashCode(attemptId, code),
    codeExpiresAt: NEW_CODE_EXPIRY,
  });
  return attemptId;
}

export async function getAttempt(db: Database, attemptId: string): Promise<AttemptRow> {
  const [attempt] = await db
    .select()
    .from(attempts)
    .where(eq(attempts.idHash, hashText(attemptId)));
  if (!attempt) throw new ApiError('attempt_expired', 'attemptId is unknown, used or expired');
  return attempt;
}

export async function replaceCode(db: Database, attemptId: string, code: string): Promise<void> {
  await db
    .update(attempts)
    .set({ codeHash: hashCode(attemptId, code), guessCount: 0, codeExpiresAt: NEW_CODE_EXPIRY })
    .where(eq(attempts.idHash, hashText(attemptId)));
}

/**
 * Counts the guess and checks it in one UPDATE, so concurrent requests gain no extra guesses.
 * The correct code uses up all remaining guesses, which makes it single use.
 */
export async function redeemCode(
  db: Database,
  purpose: AttemptRow['purpose'],
  { attemptId, code }: VerifyRequest,
): Promise<AttemptRow> {
  const codeHash = hashCode(attemptId, code);
  const [attempt] = await db
    .update(attempts)
    .set({
      guessCount: sql`CASE WHEN ${attempts.codeHash} = ${codeHash}
        THEN ${MAX_GUESS_COUNT} ELSE ${attempts.guessCount} + 1 END`,
    })
    .where(
      and(
        eq(attempts.idHash, hashText(attemptId)),
        eq(attempts.purpose, purpose),
        lt(attempts.guessCount, MAX_GUESS_COUNT),
        gt(attempts.codeExpiresAt, sql`now()`),
      ),
    )
    .returning();
  if (attempt?.codeHash !== codeHash) {
    throw new ApiError('invalid_code', 'The code is wrong, expired, used or out of guesses');
  }
  return attempt;
}
