import { randomBytes } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Session, User } from '@/lib/contract/auth';

import type { Database } from '../db/database';
import { sessions, users, type UserRow } from '../db/schema';
import { hashText } from '../hash-text';
import { ApiError } from '../http/api-error';

const TOKEN_BYTES = 32;
const NEW_EXPIRY = sql`now() + interval '90 days'`;
// Renewing at most once a day keeps a write out of nearly every request.
const NEEDS_RENEWAL = sql<boolean>`${sessions.expiresAt} < ${NEW_EXPIRY} - interval '1 day'`;

export interface Authenticator {
  /** Resolves with null for a guest or an invalid token. */
  findUser(request: FastifyRequest): Promise<UserRow | null>;
  requireUser(request: FastifyRequest): Promise<UserRow>;
}

export function serializeUser({ id, email, createdAt }: UserRow): User {
  return { uid: id, email, createdAt: createdAt.toISOString() };
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
}

function getTokenHash(request: FastifyRequest): string | null {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  return token ? hashText(token) : null;
}

export async function createSession(db: Database, user: UserRow): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashText(token), userId: user.id, expiresAt: NEW_EXPIRY });
  return { token, user: serializeUser(user) };
}

export async function revokeSession(db: Database, request: FastifyRequest): Promise<void> {
  const tokenHash = getTokenHash(request);
  if (tokenHash) await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export function createAuthenticator(db: Database): Authenticator {
  const hasTokenHash = eq(sessions.tokenHash, sql.placeholder('tokenHash'));
  const selectSession = db
    .select({ user: users, needsRenewal: NEEDS_RENEWAL })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(hasTokenHash, gt(sessions.expiresAt, sql`now()`)))
    .prepare('select_session');
  const renewSession = db
    .update(sessions)
    .set({ expiresAt: NEW_EXPIRY })
    .where(hasTokenHash)
    .prepare('renew_session');

  const usersByRequest = new WeakMap<FastifyRequest, Promise<UserRow | null>>();

  async function selectUser(request: FastifyRequest): Promise<UserRow | null> {
    const tokenHash = getTokenHash(request);
    if (!tokenHash) return null;
    const [session] = await selectSession.execute({ tokenHash });
    if (!session) return null;
    if (session.needsRenewal) await renewSession.execute({ tokenHash });
    return session.user;
  }

  /** The request limit and the route's handler share one query. */
  function findUser(request: FastifyRequest): Promise<UserRow | null> {
    const user = usersByRequest.get(request) ?? selectUser(request);
    usersByRequest.set(request, user);
    return user;
  }

  async function requireUser(request: FastifyRequest): Promise<UserRow> {
    const user = await findUser(request);
    if (!user) throw createUnauthorizedError();
    return user;
  }

  return { findUser, requireUser };
}
