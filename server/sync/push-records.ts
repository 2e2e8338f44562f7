import { eq } from 'drizzle-orm';
import type { Pool } from 'pg';

import type { MutationResult, SyncCollection } from '@/lib/contract/sync';
import {
  applyMutations,
  getRecordKey,
  isMutation,
  parseMutation,
  type AccountState,
  type ParsedMutation,
  type StoredRecord,
} from '@/lib/contract/sync-rules';

import { createUnauthorizedError } from '../auth/sessions';
import { runTransaction, type Connection } from '../db/database';
import { users, type UserRow } from '../db/schema';

const SELECT_RECORDS = `
  SELECT key, sequence, record_json FROM sync_records WHERE user_id = $1 AND key = ANY($2)`;

// Writes and returns no row unless the counter is still $2. The update locks the user's row until
// commit, so sequence numbers become visible in order and a paging reader cannot skip one.
const SAVE_CHANGES = `
  WITH account AS (
    UPDATE users SET sync_counter = $3, record_count = $4, byte_count = $5
    WHERE id = $1 AND sync_counter = $2
    RETURNING id
  ), changes AS (
    INSERT INTO sync_records (user_id, collection, key, sequence, record_json)
    SELECT account.id, $6, key, sequence, record_json
    FROM account, unnest($7::text[], $8::bigint[], string_to_array($9, E'\\n'))
      AS changed (key, sequence, record_json)
    ON CONFLICT (user_id, key) DO UPDATE
    SET sequence = excluded.sequence, record_json = excluded.record_json
  )
  SELECT FROM account`;

async function readAccountState(
  connection: Connection,
  user: UserRow,
  recordKeys: string[],
): Promise<AccountState> {
  // Not prepared: a plan cached while the table was small would keep scanning all of it.
  const { rows } = await connection.query(SELECT_RECORDS, [user.id, recordKeys]);
  const entries = rows.map((row): [string, StoredRecord] => [
    row.key,
    { record: JSON.parse(row.record_json), sequence: Number(row.sequence) },
  ]);
  return {
    epoch: user.syncEpoch,
    counter: user.syncCounter,
    recordCount: user.recordCount,
    byteCount: user.byteCount,
    records: new Map(entries),
  };
}

/** The keys, sequences and JSON lines of the changed records. Lines need no escaping. */
function listChangedColumns(before: AccountState, after: AccountState): unknown[] {
  const changes = [...after.records].filter(([key, stored]) => stored !== before.records.get(key));
  return [
    changes.map(([key]) => key),
    changes.map(([, { sequence }]) => sequence),
    changes.map(([, { record }]) => JSON.stringify(record)).join('\n'),
  ];
}

/** Returns null, and writes nothing, if another push has committed since `user` was read. */
async function applyBatch(
  connection: Connection,
  user: UserRow,
  collection: SyncCollection,
  batch: ParsedMutation[],
): Promise<MutationResult[] | null> {
  const recordKeys = batch.filter(isMutation).map(getRecordKey);
  const before = await readAccountState(connection, user, recordKeys);
  const { account, results } = applyMutations(before, batch);
  const { counter, recordCount, byteCount } = account;
  const columns = listChangedColumns(before, account);
  const { rowCount } = await connection.query({
    name: 'save_changes',
    text: SAVE_CHANGES,
    values: [user.id, before.counter, counter, recordCount, byteCount, collection, ...columns],
  });
  return rowCount === 1 ? results : null;
}

export async function pushRecords(
  pool: Pool,
  user: UserRow,
  collection: SyncCollection,
  records: unknown[],
): Promise<MutationResult[]> {
  const batch = records.map((record) => parseMutation(collection, record));
  const optimisticResults = await applyBatch(pool, user, collection, batch);
  if (optimisticResults) return optimisticResults;

  // The retry locks the counter first, so that concurrent pushes never need a third attempt.
  const results = await runTransaction(pool, async (transaction) => {
    const [lockedUser] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('no key update');
    return lockedUser ? applyBatch(transaction.$client, lockedUser, collection, batch) : null;
  });
  if (!results) throw createUnauthorizedError();
  return results;
}
