import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool, type PoolClient, type PoolConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** For a PostgreSQL that no longer answers. It does not cancel the statement. */
const QUERY_TIMEOUT_MS = 15_000;

// A paused instance loses its row locks after 5 s, before a statement that waits for them fails.
const REQUEST_TIMEOUTS = `
  SET statement_timeout = '10s';
  SET idle_in_transaction_session_timeout = '5s';
  SET tcp_user_timeout = '10s'`;

// The `places` lock is idle while its holder reads one country's source data.
const ADVISORY_LOCKS = {
  migrations: { lockId: 7_262_001, idleTimeout: '30s' },
  places: { lockId: 7_262_002, idleTimeout: '15min' },
};

export type Connection = Pool | PoolClient | Client;
export type Database = NodePgDatabase & { $client: Connection };

/**
 * An `error` event without a listener ends the process. Nothing needs handling here: a lost
 * connection rejects its queries, and the pool replaces it.
 */
function ignoreConnectionError(): void {}

/** A pool without statement timeouts, for commands whose work grows with the database. */
export function createPool(databaseUrl: string, poolSize: number, options?: PoolConfig): Pool {
  return new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

export function createRequestPool(databaseUrl: string, poolSize: number): Pool {
  return createPool(databaseUrl, poolSize, {
    query_timeout: QUERY_TIMEOUT_MS,
    // Sent with SET, because PgBouncer refuses them as start-up parameters.
    onConnect: (client) => client.query(REQUEST_TIMEOUTS),
  });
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

/**
 * Runs `work` in one process at a time, on a dedicated connection without a statement timeout.
 * PostgreSQL releases the lock of a process that sends nothing for the lock's `idleTimeout`.
 */
export async function runExclusively(
  databaseUrl: string,
  lockName: keyof typeof ADVISORY_LOCKS,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  const { lockId, idleTimeout } = ADVISORY_LOCKS[lockName];
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  await client.connect();
  try {
    await client.query(`
      SET idle_session_timeout = '${idleTimeout}';
      SET idle_in_transaction_session_timeout = '${idleTimeout}'`);
    await client.query('SELECT pg_advisory_lock($1)', [lockId]);
    await work(createDatabase(client));
  } finally {
    await client.end();
  }
}
