import type { SqlDriver } from '@/lib/platform/storage/sql-driver';

import { archiveCurrentFile, deleteAllFiles, openCurrentFile } from './database-files';

// Drizzle's own Expo driver is synchronous, which blocks the UI and truncates results on the web.
export const sqliteDriver: SqlDriver = {
  async openConnection() {
    const database = await openCurrentFile();
    return {
      executeScript: (sql) => database.execAsync(sql),
      async queryRows(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(parameters);
          return await result.getAllAsync();
        } finally {
          // It rejects only after a failed step, whose more specific error it would replace.
          await statement.finalizeAsync().catch(() => undefined);
        }
      },
      close: () => database.closeAsync(),
    };
  },
  archiveDatabase: archiveCurrentFile,
  deleteDatabase: deleteAllFiles,
};
