import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createTestDatabase } from './test-database';
import { startTestMailbox } from './test-mailbox';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

// Every test client has the loopback address, and benchmarks use one account, so the limits are raised.
const DEFAULT_ENVIRONMENT = {
  PORT: '0',
  DATABASE_POOL_SIZE: '5',
  REQUESTS_PER_MINUTE: '100000000',
  ACCOUNT_REQUESTS_PER_MINUTE: '100000000',
  AUTH_REQUESTS_PER_HOUR: '100000000',
};

/** Runs a server entry point in a child process that inherits no settings from the shell. */
export async function startServerProcess(env, entryPath = 'server/main.ts') {
  const child = spawn(
    process.execPath,
    ['--max-old-space-size=512', '--require', 'tsx/cjs', entryPath],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...DEFAULT_ENVIRONMENT, ...env },
    },
  );
  const exit = once(child, 'close');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = log.match(/Server listening at (http:[^"]+)"/);
      if (!match) return;
      child.stdout.off('data', findUrl);
      resolve(match[1]);
    });
    exit.then(([status]) => reject(new Error(`Server exited with status ${status}:\n${log}`)));
  });

  return {
    url,
    pid: child.pid,
    getLog: () => log,
    /** Sends SIGTERM and resolves with the exit status. */
    async close() {
      child.kill();
      const [status] = await exit;
      return status;
    },
  };
}

/** The production server with a database and an SMTP catcher of its own. */
export async function startTestServer({ env = {}, withGazetteer = false } = {}) {
  const database = await createTestDatabase({ withGazetteer });
  const mailbox = await startTestMailbox();
  const releaseResources = () => Promise.all([mailbox.close(), database.drop()]);

  const environment = { DATABASE_URL: database.url, ...mailbox.environment, ...env };
  const serverProcess = await startServerProcess(environment).catch(async (error) => {
    await releaseResources();
    throw error;
  });

  return {
    ...serverProcess,
    environment,
    pool: database.pool,
    mailbox,
    async close() {
      await serverProcess.close();
      await releaseResources();
    },
  };
}
