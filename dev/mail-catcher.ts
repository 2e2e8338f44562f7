import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@/server/mail/mailer';

interface MailCatcher {
  /** The settings that make the server send its mail here. */
  environment: { SMTP_URL: string; MAIL_FROM: string };
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It passes each mail to `onMail`, and no further. */
export async function startMailCatcher(onMail: (mail: Mail) => void): Promise<MailCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Taravali <no-reply@taravali.test>',
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
