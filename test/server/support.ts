import { setTimeout as sleep } from 'node:timers/promises';

/** The header by which a trusted proxy names the client. */
export function buildProxyHeaders(clientAddress) {
  return { 'X-Forwarded-For': clientAddress };
}

export async function waitUntil(predicate) {
  while (!(await predicate())) await sleep(20);
}

export async function countBlockedQueries(pool) {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Holds the lock that a push needs, which keeps that request in flight. */
export async function lockAccount(pool, userId) {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  return {
    client,
    waitForBlockedQuery: () => waitUntil(async () => (await countBlockedQueries(pool)) > 0),
    release: () => client.release(true),
  };
}

/** The text of every row of every table. */
export async function dumpDatabase(pool) {
  const tables = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => pool.query(`SELECT * FROM ${tablename}`)),
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}

export async function selectByteCounts(pool, email) {
  const { rows } = await pool.query(
    `SELECT byte_count::int AS "countedBytes", sum(octet_length(record_json))::int AS "storedBytes"
     FROM users JOIN sync_records ON user_id = id WHERE email = $1 GROUP BY id`,
    [email],
  );
  return rows[0];
}
