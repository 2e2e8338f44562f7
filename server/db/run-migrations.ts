import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { runExclusively } from './database';

export function runMigrations(databaseUrl: string): Promise<void> {
  const migrationsFolder = path.join(__dirname, 'migrations');
  return runExclusively(databaseUrl, 'migrations', (db) => migrate(db, { migrationsFolder }));
}
