import { createConfiguredProvider } from '@/server/chat/completions-provider';
import { readConfig } from '@/server/config';
import type { Mail } from '@/server/mail/mailer';
import { startServer, type RunningServer } from '@/server/start-server';

import { createStandInProvider } from './chat/stand-in-provider';
import { prepareDevDatabase } from './local-database';
import { startMailCatcher } from './mail-catcher';

function printMail({ to, subject, text }: Mail): void {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---\n`);
}

/** The real server, with development defaults that the environment can override. */
export async function startDevServer(port: number, metroPort: number): Promise<RunningServer> {
  const databaseUrl = await prepareDevDatabase();
  const mailCatcher = await startMailCatcher(printMail);
  const config = readConfig({
    // All interfaces, so that a phone on the same network can connect.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ALLOWED_ORIGINS: `http://localhost:${metroPort},http://127.0.0.1:${metroPort}`,
    AI_REPORT_EMAIL: 'reports@taravali.test',
    ...mailCatcher.environment,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
  });
  const server = await startServer(
    config,
    createConfiguredProvider(config) ?? createStandInProvider(),
  );

  return {
    async close() {
      await server.close();
      await mailCatcher.close();
    },
  };
}
