import { createTransport } from 'nodemailer';

// Covers the whole SMTP exchange. It is below REQUEST_TIMEOUT_MS, so the app receives `mail_failed`.
const MAIL_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string | undefined,
  timeoutMs = MAIL_TIMEOUT_MS,
): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from, signal: AbortSignal.timeout(timeoutMs) });
    },
  };
}
