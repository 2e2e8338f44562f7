import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { LocalStore } from '@/lib/platform/storage/local-store';

const sqlJs = initSqlJs();

/**
 * A SqlDriver on an in-memory SQLite database, optionally loaded from a database file's bytes.
 * `sqlFunctions` replace SQLite's built-in functions of the same names.
 */
export function createMemoryDriver(fileBytes = undefined, sqlFunctions = {}) {
  let database;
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
    async deleteDatabase() {
      database.close();
      database = undefined;
      fileBytes = undefined;
    },
  };
}

export function createMemoryStore(fileBytes = undefined) {
  return new LocalStore(createMemoryDriver(fileBytes));
}
