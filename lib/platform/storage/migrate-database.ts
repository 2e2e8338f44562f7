import { DatabaseDamageError } from './database-damage';
import bundle from './migrations/migrations';
import type { SqlConnection } from './sql-driver';

/** No release has more migrations, so a higher `user_version` is damage and not a newer format. */
const MAX_PLAUSIBLE_VERSION = 1000;

/** Applies pending migrations. `PRAGMA user_version` holds the number already applied. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const scripts = Object.values<string>(bundle.migrations);
  const [[userVersion, hasTables]] = await connection.queryRows(
    'SELECT user_version, EXISTS (SELECT 1 FROM sqlite_schema) FROM pragma_user_version',
    [],
  );
  const appliedCount = Number(userVersion);
  if (appliedCount < (hasTables ? 1 : 0) || appliedCount > MAX_PLAUSIBLE_VERSION) {
    throw new DatabaseDamageError(`Invalid user_version ${appliedCount}`);
  }
  if (appliedCount > scripts.length) {
    throw new Error(`Database version ${appliedCount} exceeds supported version ${scripts.length}`);
  }
  if (appliedCount === scripts.length) return;

  const pendingSql = scripts.slice(appliedCount).join('\n');
  await connection.executeScript(
    `BEGIN;\n${pendingSql}\nPRAGMA user_version = ${scripts.length};\nCOMMIT;`,
  );
}
