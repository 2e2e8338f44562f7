import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { createSmtpMailer } from '@/server/mail/mailer';
import { startTestMailbox } from '@/test/support/test-mailbox';

import { waitUntil } from '../support';

const MAIL = { to: 'asha@example.com', subject: 'Code', text: '123456' };
const LONG_TIMEOUTS = { stepMs: 60_000, waitMs: 60_000, deliveryMs: 60_000 };
let silentServer, connection, log;

beforeEach(async () => {
  log = { error: jest.fn() };
  silentServer = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  connection = once(silentServer, 'connection').then(([socket]) => socket);
});
afterEach(async () => {
  (await connection).destroy();
  silentServer.close();
});

function sendMail(timeouts) {
  const url = `smtp://127.0.0.1:${silentServer.address().port}`;
  const mailer = createSmtpMailer(url, 'app@example.com', { ...LONG_TIMEOUTS, ...timeouts });
  return mailer.sendMail(MAIL, log);
}

test('a mail is delivered by a server that answers only after waitMs', async () => {
  const mailbox = await startTestMailbox();
  await sendMail({ waitMs: 10 });

  const socket = await connection;
  const { hostname, port } = new URL(mailbox.environment.SMTP_URL);
  socket.pipe(connect(Number(port), hostname)).pipe(socket);

  expect(await mailbox.waitForCode(MAIL.to).finally(mailbox.close)).toBe('123456');
});

test('a server that sends no greeting within stepMs is reported', async () => {
  await expect(sendMail({ stepMs: 200 })).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('a delivery that exceeds deliveryMs is aborted and logged', async () => {
  await sendMail({ waitMs: 10, deliveryMs: 200 });

  await waitUntil(() => log.error.mock.calls.length > 0);

  expect(log.error.mock.calls[0][0].err.message).toMatch(/abort/i);
});
