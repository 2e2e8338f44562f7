import { readConfig } from '../config';
import { createPool } from '../db/database';
import { runMigrations } from '../db/run-migrations';
import { runCommand } from '../run-command';
import { startNewEpoch } from '../sync/start-new-epoch';

runCommand(async () => {
  const { DATABASE_URL } = readConfig(process.env);
  await runMigrations(DATABASE_URL);
  const pool = createPool(DATABASE_URL, 1);
  await startNewEpoch(pool);
  await pool.end();
  console.log('Started a new sync epoch and revoked all sessions.');
  console.log('Repeat the account deletions made since the backup, then start the servers.');
});
