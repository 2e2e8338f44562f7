import { readConfig } from '../config';
import { createPool } from '../db/database';
import { runMigrations } from '../db/run-migrations';
import { runCommand } from '../run-command';
import { startNewEpoch } from '../sync/start-new-epoch';

runCommand(async () => {
  const { DATABASE_URL } = readConfig(process.env);
  const pool = createPool(DATABASE_URL, 1);
  // Migrating an empty database would report success, and make a later pg_restore fail.
  const { rowCount } = await pool.query(`SELECT WHERE to_regclass('users') IS NOT NULL`);
  if (rowCount === 0) throw new Error('DATABASE_URL has no users table. Restore the backup first.');

  await runMigrations(DATABASE_URL);
  const accountCount = await startNewEpoch(pool);
  await pool.end();
  console.log(`Started a new sync epoch and revoked all sessions. Accounts: ${accountCount}.`);
  console.log('Repeat the account deletions made since the backup, then start the servers.');
});
