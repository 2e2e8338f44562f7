import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError } from 'pg';

const DEV_DATABASE_NAME = 'taravali_dev';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const INVALID_AUTHORIZATION = '28000';

/** DATABASE_URL, or else the maintenance database on the local socket as the current user. */
function getAdminUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : '/tmp';
  return `postgresql:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getAdminUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeFix(error: unknown): string {
  if (process.env.DATABASE_URL) return 'correct DATABASE_URL, or unset it to use the local socket.';
  if (error instanceof DatabaseError && error.code === INVALID_AUTHORIZATION) {
    return `run "sudo -u postgres createuser --createdb ${userInfo().username}".`;
  }
  return (
    'install and start PostgreSQL ("sudo service postgresql start" on Debian, ' +
    '"brew services start postgresql" on macOS), or set DATABASE_URL.'
  );
}

/** Rejects with the cause and the fix when PostgreSQL does not accept the connection. */
export async function connectAsAdmin(): Promise<Client> {
  const client = new Client({ connectionString: getAdminUrl(), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL.\n  Cause: ${message || code}\n  Fix: ${describeFix(error)}`,
    );
  }
}

/** Returns DATABASE_URL if it is set, or else the URL of a local database, created on first use. */
export async function prepareDevDatabase(): Promise<string> {
  const admin = await connectAsAdmin();
  try {
    if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
    const { rowCount } = await admin.query('SELECT FROM pg_database WHERE datname = $1', [
      DEV_DATABASE_NAME,
    ]);
    if (rowCount === 0) await createEmptyDatabase(admin, DEV_DATABASE_NAME);
    return getDatabaseUrl(DEV_DATABASE_NAME);
  } finally {
    await admin.end();
  }
}

/** The encoding is explicit because a cluster created without a locale defaults to SQL_ASCII. */
export async function createEmptyDatabase(admin: Client, databaseName: string): Promise<void> {
  await admin.query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
}
