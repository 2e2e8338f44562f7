import { eq } from 'drizzle-orm';
import type { Pool } from 'pg';

import type { Session } from '@/lib/contract/auth';

import { runTransaction, type Database } from '../db/database';
import { attempts, sessions, users, type UserRow } from '../db/schema';
import { ApiError } from '../http/api-error';
import { createSession } from './sessions';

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

/** Refuses if the password changed after `user` was read, so no session outlives a reset. */
export function signInUser(pool: Pool, user: UserRow): Promise<Session> {
  return runTransaction(pool, async (transaction) => {
    const [current] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('share');
    if (current?.passwordHash !== user.passwordHash) {
      throw new ApiError('invalid_credentials', 'The password has just been changed');
    }
    return createSession(transaction, user);
  });
}

/** Revokes every session and outstanding code, and returns a new session. */
export function replacePassword(pool: Pool, email: string, passwordHash: string): Promise<Session> {
  return runTransaction(pool, async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email))
      .returning();
    if (!user) throw new ApiError('attempt_expired', 'The password change is no longer valid');
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    await transaction.delete(attempts).where(eq(attempts.email, email));
    return createSession(transaction, user);
  });
}

/** Sessions and records are deleted by their foreign keys. */
export function deleteUser(pool: Pool, user: UserRow): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await transaction.delete(users).where(eq(users.id, user.id));
    await transaction.delete(attempts).where(eq(attempts.email, user.email));
  });
}
