import { sql } from 'drizzle-orm';
import type { Pool } from 'pg';

import { runTransaction } from '../db/database';
import { attempts, sessions, users } from '../db/schema';

// A restored database has no record of the revisions issued after its backup. The clock, in
// microseconds, is above all of them, because no account writes a million records a second.
const NEW_EPOCH = sql`greatest(${users.syncCounter} + 1, (extract(epoch FROM now()) * 1e6)::bigint)`;

/** Makes every device upload again, revokes all sessions and codes, and returns the user count. */
export function startNewEpoch(pool: Pool): Promise<number> {
  return runTransaction(pool, async (transaction) => {
    await transaction.update(users).set({ syncEpoch: NEW_EPOCH, syncCounter: NEW_EPOCH });
    await transaction.delete(sessions);
    await transaction.delete(attempts);
    return transaction.$count(users);
  });
}
