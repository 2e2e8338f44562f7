import type { Pool } from 'pg';

import type { MutationResult, SyncCollection } from '@/lib/contract/sync';
import type { StoredRecord } from '@/lib/contract/sync-decision';
import {
  applyMutations,
  getRecordKey,
  isMutation,
  parseMutation,
  type AccountState,
} from '@/lib/contract/sync-rules';

import { createUnauthorizedError } from '../auth/sessions';
import { runTransaction, type Database } from '../db/database';

// The row lock is held until commit, so an account's sequence numbers become visible in order
// and a paging reader cannot skip one.
const LOCK_ACCOUNT = `
  SELECT sync_epoch, sync_counter, record_count FROM users WHERE id = $1 FOR NO KEY UPDATE`;

const SELECT_RECORDS = `
  SELECT key, sequence, mutation_log, record_json
  FROM sync_records WHERE user_id = $1 AND key = ANY($2)`;

const SAVE_CHANGES = `
  WITH account AS (UPDATE users SET sync_counter = $3, record_count = $4 WHERE id = $1)
  INSERT INTO sync_records
    (user_id, collection, key, sequence, mutation_log, record_json)
  SELECT $1, $2, key, sequence, mutation_log, record_json
  FROM json_populate_recordset(NULL::sync_records, $5)
  ON CONFLICT (user_id, key) DO UPDATE SET
    sequence = excluded.sequence,
    mutation_log = excluded.mutation_log,
    record_json = excluded.record_json`;

async function lockAccountState(
  { $client }: Database,
  userId: string,
  recordKeys: string[],
): Promise<AccountState> {
  const accounts = await $client.query({ name: 'lock_account', text: LOCK_ACCOUNT }, [userId]);
  const [account] = accounts.rows;
  if (!account) throw createUnauthorizedError();

  // Not prepared: a plan cached while the table was small would keep scanning all of it.
  const { rows } = await $client.query(SELECT_RECORDS, [userId, recordKeys]);
  const entries = rows.map((row): [string, StoredRecord] => [
    row.key,
    {
      record: JSON.parse(row.record_json),
      sequence: Number(row.sequence),
      mutationLog: row.mutation_log,
    },
  ]);
  return {
    epoch: Number(account.sync_epoch),
    counter: Number(account.sync_counter),
    recordCount: account.record_count,
    records: new Map(entries),
  };
}

function listChangedRows(before: AccountState, after: AccountState): object[] {
  return [...after.records]
    .filter(([key, stored]) => stored !== before.records.get(key))
    .map(([key, stored]) => ({
      key,
      sequence: stored.sequence,
      mutation_log: stored.mutationLog,
      record_json: JSON.stringify(stored.record),
    }));
}

export function pushRecords(
  pool: Pool,
  userId: string,
  collection: SyncCollection,
  records: unknown[],
): Promise<MutationResult[]> {
  const batch = records.map((record) => parseMutation(collection, record));
  const recordKeys = batch.filter(isMutation).map(getRecordKey);

  return runTransaction(pool, async (transaction) => {
    const before = await lockAccountState(transaction, userId, recordKeys);
    const { account, results } = applyMutations(before, batch);
    const rowsJson = JSON.stringify(listChangedRows(before, account));
    await transaction.$client.query({
      name: 'save_changes',
      text: SAVE_CHANGES,
      values: [userId, collection, account.counter, account.recordCount, rowsJson],
    });
    return results;
  });
}
