import { appendFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startProviderMock } from '../../support/provider-mock';
import { startTestServer } from '../../support/test-server';

export default async function startServers() {
  const providerMock = await startProviderMock();
  const server = await startTestServer({
    withGazetteer: true,
    env: {
      ...providerMock.environment,
      AI_ADDRESS_MINUTE_LIMIT: '1000',
      AI_REPORT_EMAIL: 'operator@example.test',
      SPONSORS_FILE: 'test/fixtures/sponsors.json',
    },
  });

  // Specs run in worker processes, and read the caught mail from this file.
  const mailDirectory = mkdtempSync(path.join(tmpdir(), 'taravali-mail-'));
  const mailFile = path.join(mailDirectory, 'mail.jsonl');
  writeFileSync(mailFile, '');
  server.mailbox.events.on('mail', (mail) => appendFileSync(mailFile, `${JSON.stringify(mail)}\n`));

  process.env.E2E_BASE_URL = server.url;
  process.env.E2E_DATABASE_URL = server.environment.DATABASE_URL;
  process.env.E2E_PROVIDER_URL = providerMock.baseUrl;
  process.env.E2E_MAIL_FILE = mailFile;

  return async function stopServers() {
    await server.close();
    await providerMock.close();
    rmSync(mailDirectory, { recursive: true });
  };
}
