import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context';
import type { AttemptRow } from '../db/schema';
import { ApiError } from '../http/api-error';
import { getAddressKey } from '../http/client-address';
import { createThrottle } from '../http/throttle';
import { getMailboxKey } from '../mail/mailbox-key';
import { composeAttemptMail } from './attempt-mail';
import { generateCode } from './attempts';
import { findUserByEmail } from './users';

/** Mails a new code for the attempt, and resolves with that code. */
type SendCode = (
  request: FastifyRequest<{ Body: { language?: string } }>,
  attempt: Pick<AttemptRow, 'purpose' | 'email'>,
) => Promise<string>;

export function createCodeSender({ db, pool, mailer }: ServerContext): SendCode {
  const windowSeconds = 24 * 3600;
  // The lower limit comes first, so that one client cannot use up a recipient's allowance.
  const clientThrottle = createThrottle(pool, { name: 'mail-by-client', limit: 8, windowSeconds });
  const recipientThrottle = createThrottle(pool, { name: 'mail', limit: 24, windowSeconds });

  return async function sendCode(request, attempt) {
    if (!mailer) throw new ApiError('mail_not_configured', 'Mail is not set up on this server');
    const addressKey = getAddressKey(request.ip);
    const mailboxKey = getMailboxKey(attempt.email);
    await clientThrottle.consume(mailboxKey, addressKey);
    await recipientThrottle.consume(mailboxKey);

    const code = generateCode();
    const hasAccount = (await findUserByEmail(db, attempt.email)) !== undefined;
    const mail = composeAttemptMail(attempt, code, hasAccount, request.body.language);
    try {
      await mailer.sendMail(mail, request.log);
    } catch {
      await clientThrottle.refund(mailboxKey, addressKey);
      await recipientThrottle.refund(mailboxKey);
      throw new ApiError('mail_failed', 'The mail server did not accept the message');
    }
    return code;
  };
}
