import { buildApp } from './app';
import { createAuthenticator } from './auth/sessions';
import type { ChatProvider } from './chat/chat-provider';
import type { ServerConfig } from './config';
import { createDatabase, createRequestPool } from './db/database';
import { runMigrations } from './db/run-migrations';
import { createSmtpMailer } from './mail/mailer';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_MS = 100;
// With Node's default of 511, the kernel drops the rest of a burst of connections.
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  /** Stops accepting requests and waits up to SHUTDOWN_TIMEOUT_MS for those in flight. */
  close(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  chatProvider: ChatProvider | null,
): Promise<RunningServer> {
  await runMigrations(config.DATABASE_URL);

  const pool = createRequestPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const db = createDatabase(pool);
  const mailer = config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null;
  const app = await buildApp({
    config,
    pool,
    db,
    mailer,
    chatProvider,
    authenticator: createAuthenticator(db),
  });
  await app.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });

  return {
    async close() {
      app.log.info('Shutting down');
      const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // A keep-alive connection would otherwise stay open after its last reply.
      const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
      await app.close();
      clearTimeout(timeout);
      clearInterval(idleCheck);
      await pool.end();
    },
  };
}
