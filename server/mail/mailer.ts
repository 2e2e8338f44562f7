import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

const DEFAULT_TIMEOUTS = {
  /** Each step of the SMTP exchange. It is below `waitMs`, so an unresponsive server is reported. */
  stepMs: 10_000,
  /** How long a request waits for the outcome. It is below the app's REQUEST_TIMEOUT_MS. */
  waitMs: 15_000,
  /** The whole SMTP exchange. */
  deliveryMs: 120_000,
};

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects on a failure within `waitMs`. A slower delivery continues in the background. */
  sendMail(mail: Mail, log: FastifyBaseLogger): Promise<void>;
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string | undefined,
  { stepMs, waitMs, deliveryMs } = DEFAULT_TIMEOUTS,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: stepMs,
    greetingTimeout: stepMs,
    socketTimeout: stepMs,
  });
  return {
    async sendMail(mail, log) {
      const signal = AbortSignal.timeout(deliveryMs);
      const delivery = transport.sendMail({ ...mail, from, signal });
      delivery.catch((error) => log.error({ err: error }, 'Sending mail failed'));
      await Promise.race([delivery, sleep(waitMs, undefined, { ref: false })]);
    },
  };
}
