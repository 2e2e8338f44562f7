import { eq } from 'drizzle-orm';
import type { Pool } from 'pg';

import type { Session } from '@/lib/contract/auth';

import { runTransaction, type Database } from '../db/database';
import { attempts, sessions, users, type UserRow } from '../db/schema';
import { ApiError } from '../http/api-error';
import { deleteCounters } from '../http/throttle';
import { getMailboxKey } from '../mail/mailbox-key';
import { createSession } from './sessions';

/** Starts the name of each throttle that counts wrong passwords. */
export const PASSWORD_THROTTLE_PREFIX = 'password';

export async function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export function createUser(pool: Pool, email: string, passwordHash: string): Promise<Session> {
  return runTransaction(pool, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError('attempt_expired', 'The sign-up is no longer valid');
    await transaction.delete(attempts).where(eq(attempts.email, email));
    return createSession(transaction, user);
  });
}

/** Rejects if the password changed after `user` was read, so the old one is void after a reset. */
async function lockUnchangedUser(transaction: Database, user: UserRow): Promise<void> {
  const [current] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, user.id))
    .for('no key update');
  if (current?.passwordHash !== user.passwordHash) {
    throw new ApiError('invalid_credentials', 'The password has just been changed');
  }
}

export function signInUser(pool: Pool, user: UserRow): Promise<Session> {
  return runTransaction(pool, async (transaction) => {
    await lockUnchangedUser(transaction, user);
    return createSession(transaction, user);
  });
}

/** Revokes every session and outstanding code, lifts the sign-in lock and returns a new session. */
async function replacePassword(
  transaction: Database,
  email: string,
  passwordHash: string,
): Promise<Session> {
  const [user] = await transaction
    .update(users)
    .set({ passwordHash })
    .where(eq(users.email, email))
    .returning();
  if (!user) throw new ApiError('attempt_expired', 'The password reset is no longer valid');
  await transaction.delete(sessions).where(eq(sessions.userId, user.id));
  await transaction.delete(attempts).where(eq(attempts.email, email));
  await deleteCounters(transaction, email, PASSWORD_THROTTLE_PREFIX);
  return createSession(transaction, user);
}

export function resetPassword(pool: Pool, email: string, passwordHash: string): Promise<Session> {
  return runTransaction(pool, (transaction) => replacePassword(transaction, email, passwordHash));
}

export function changePassword(pool: Pool, user: UserRow, passwordHash: string): Promise<Session> {
  return runTransaction(pool, async (transaction) => {
    await lockUnchangedUser(transaction, user);
    return replacePassword(transaction, user.email, passwordHash);
  });
}

/** Sessions and records are deleted by their foreign keys. */
export function deleteUser(pool: Pool, user: UserRow): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await transaction.delete(users).where(eq(users.id, user.id));
    await transaction.delete(attempts).where(eq(attempts.email, user.email));
    await deleteCounters(transaction, user.email);
    await deleteCounters(transaction, getMailboxKey(user.email));
    await deleteCounters(transaction, user.id);
  });
}
