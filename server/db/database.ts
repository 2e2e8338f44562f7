import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 15_000;
const ADVISORY_LOCK_IDS = { migrations: 7_262_001, places: 7_262_002 };

export type Connection = Pool | PoolClient | Client;
export type Database = NodePgDatabase & { $client: Connection };

/**
 * An `error` event without a listener ends the process. Nothing needs handling here: a lost
 * connection rejects its queries, and the pool replaces it.
 */
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, poolSize: number): Pool {
  return new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

export function createDatabase(connection: Connection): Database {
  return drizzle({ client: connection, casing: 'snake_case' });
}

/** Replaces Drizzle's `transaction`, which never releases a connection whose BEGIN fails. */
export async function runTransaction<Result>(
  pool: Pool,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(createDatabase(client));
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, also when it no longer responds.
    client.release(true);
    throw error;
  }
}

/** Runs `work` in one process at a time, on a dedicated connection without a query timeout. */
export async function runExclusively(
  databaseUrl: string,
  lockName: keyof typeof ADVISORY_LOCK_IDS,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [ADVISORY_LOCK_IDS[lockName]]);
    await work(createDatabase(client));
  } finally {
    await client.end();
  }
}
