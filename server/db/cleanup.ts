import { lt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from './database';
import { attempts, sessions, throttles } from './schema';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

export async function deleteExpiredRows(db: Database): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  // An attempt outlives its code by an hour, so that a new code can still be requested.
  await db.delete(attempts).where(lt(attempts.codeExpiresAt, sql`now() - interval '1 hour'`));
  await db.delete(throttles).where(lt(throttles.expire, Date.now()));
}

export function scheduleCleanup(app: FastifyInstance, db: Database): void {
  const timer = setInterval(() => {
    deleteExpiredRows(db).catch((err) => app.log.warn({ err }, 'Deleting expired rows failed'));
  }, CLEANUP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
