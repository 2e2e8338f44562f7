import { CODE_LIFETIME_MINUTES } from '@/lib/contract/auth';

import type { AttemptRow } from '../db/schema';
import type { Mail } from '../mail/mailer';

const FOOTER = 'If you did not ask for this, you can ignore this message. Nothing has changed.';

const TEMPLATES = {
  signup: {
    codeSubject: 'Your Taravali sign-up code',
    codeIntroduction: 'Enter this code in Taravali to finish creating your account:',
    noticeSubject: 'You already have a Taravali account',
    notice:
      'Someone tried to sign up with this address, but it already has a Taravali account. ' +
      'Sign in instead, or reset your password from the sign-in screen.',
  },
  reset: {
    codeSubject: 'Your Taravali password reset code',
    codeIntroduction: 'Enter this code in Taravali to choose a new password:',
    noticeSubject: 'No Taravali account uses this address',
    notice:
      'Someone asked to reset a Taravali password, but this address has no account. ' +
      'You may have signed up with another address, or you can create an account in the app.',
  },
};

/** Only the mailbox's owner learns whether the address has an account. */
export function composeAttemptMail(
  { purpose, email }: Pick<AttemptRow, 'purpose' | 'email'>,
  code: string,
  hasAccount: boolean,
): Mail {
  const template = TEMPLATES[purpose];
  const canProceed = purpose === 'reset' ? hasAccount : !hasAccount;
  if (!canProceed) {
    return { to: email, subject: template.noticeSubject, text: `${template.notice}\n\n${FOOTER}` };
  }
  const validity = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`;
  const text = [template.codeIntroduction, code, validity, FOOTER].join('\n\n');
  return { to: email, subject: template.codeSubject, text };
}
