import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { LocalStore } from '@/lib/platform/storage/local-store';

const sqlJs = initSqlJs();

/**
 * A SqlDriver on an in-memory SQLite database, optionally loaded from a database file's bytes.
 * `sqlFunctions` replace SQLite's built-in functions of the same names.
 */
export function createMemoryDriver(fileBytes = undefined, sqlFunctions = {}) {
  let database;

  async function discardDatabase() {
    database?.close();
    database = undefined;
    fileBytes = undefined;
  }

  return {
    async openConnection() {
      const { Database } = await sqlJs;
      database ??= new Database(fileBytes);
      for (const [name, sqlFunction] of Object.entries(sqlFunctions)) {
        database.create_function(name, sqlFunction);
      }
      return {
        executeScript: async (sql) => void database.exec(sql),
        queryRows: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
        close: async () => {},
      };
    },
    archiveDatabase: discardDatabase,
    deleteDatabase: discardDatabase,
    exportFile: () => database.export(),
  };
}

export function createMemoryStore(fileBytes = undefined) {
  return new LocalStore(createMemoryDriver(fileBytes));
}

/** An empty store that opens, but whose root pages of `tableName` and its indexes are overwritten. */
export async function createDamagedStore(tableName) {
  const driver = createMemoryDriver();
  await new LocalStore(driver).open();
  const connection = await driver.openConnection();
  const offsets = await connection.queryRows(
    'SELECT (rootpage - 1) * page_size FROM sqlite_schema, pragma_page_size WHERE tbl_name = ?',
    [tableName],
  );
  const fileBytes = driver.exportFile();
  for (const [offset] of offsets) fileBytes.fill(0x58, offset, offset + 4);
  return createMemoryStore(fileBytes);
}
