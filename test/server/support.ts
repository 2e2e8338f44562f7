import { setTimeout as sleep } from 'node:timers/promises';

import { hashSync } from '@node-rs/argon2';

import { createUser } from '@/server/auth/users';
import { generateEmail, TEST_PASSWORD } from '@/test/support/api-client';

/** The server verifies a hash at the cost that it states, so the minimum keeps sign-ins fast. */
export const TEST_PASSWORD_HASH = hashSync(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

/** Returns `{ email, token, user }` like `createAccount`, without the wait for a mail. */
export async function insertAccount({ pool }) {
  const email = generateEmail();
  return { email, ...(await createUser(pool, email, TEST_PASSWORD_HASH)) };
}

/** The header by which a trusted proxy names the client. */
export function buildProxyHeaders(clientAddress) {
  return { 'X-Forwarded-For': clientAddress };
}

export async function waitUntil(predicate) {
  while (!(await predicate())) await sleep(20);
}

/** Holds the lock that a push needs, which keeps that request in flight. */
export async function lockAccount(pool, userId) {
  const client = await pool.connect();
  await client.query('BEGIN');
  const { rows } = await client.query(
    'SELECT pg_backend_pid() AS pid FROM users WHERE id = $1 FOR UPDATE',
    [userId],
  );

  async function countBlockedQueries() {
    const { rowCount } = await pool.query(
      'SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))',
      [rows[0].pid],
    );
    return rowCount;
  }

  return {
    client,
    countBlockedQueries,
    waitForBlockedQuery: () => waitUntil(async () => (await countBlockedQueries()) > 0),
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
