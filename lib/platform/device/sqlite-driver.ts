import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/lib/platform/storage/sql-driver';

const DATABASE_NAME = 'taravali.db';

// Drizzle's own Expo driver is synchronous, which blocks the UI and truncates results on the web.
export const sqliteDriver: SqlDriver = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      executeScript: (sql) => database.execAsync(sql),
      async queryRows(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
};
