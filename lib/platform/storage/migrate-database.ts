import bundle from './migrations/migrations';
import type { SqlConnection } from './sql-driver';

/** Applies pending migrations. `PRAGMA user_version` holds the number already applied. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const scripts = Object.values<string>(bundle.migrations);
  const [[userVersion]] = await connection.queryRows('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > scripts.length) {
    throw new Error(`Database version ${appliedCount} exceeds supported version ${scripts.length}`);
  }
  if (appliedCount === scripts.length) return;

  const pendingSql = scripts.slice(appliedCount).join('\n');
  await connection.executeScript(
    `BEGIN;\n${pendingSql}\nPRAGMA user_version = ${scripts.length};\nCOMMIT;`,
  );
}
