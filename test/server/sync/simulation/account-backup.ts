import { startNewEpoch } from '@/server/sync/start-new-epoch';

export async function createBackup(pool, userId) {
  const { rows } = await pool.query(
    `SELECT id, sync_epoch, sync_counter, record_count, byte_count,
       (SELECT coalesce(json_agg(sync_records), '[]')::text FROM sync_records WHERE user_id = $1) AS records
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

/** Puts the account's rows back, then runs the operator's restore command. */
export async function restoreBackup(pool, backup) {
  await pool.query('DELETE FROM sync_records WHERE user_id = $1', [backup.id]);
  await pool.query(
    'INSERT INTO sync_records SELECT * FROM json_populate_recordset(NULL::sync_records, $1)',
    [backup.records],
  );
  await pool.query(
    'UPDATE users SET sync_epoch = $2, sync_counter = $3, record_count = $4, byte_count = $5 WHERE id = $1',
    [backup.id, backup.sync_epoch, backup.sync_counter, backup.record_count, backup.byte_count],
  );
  await startNewEpoch(pool);
}
