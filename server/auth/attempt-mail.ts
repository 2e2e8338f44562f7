import type { AttemptRow } from '../db/schema';
import type { Mail } from '../mail/mailer';
import { getMailTexts } from './mail-texts';

/** Only the mailbox's owner learns whether the address has an account. */
export function composeAttemptMail(
  { purpose, email }: Pick<AttemptRow, 'purpose' | 'email'>,
  code: string,
  hasAccount: boolean,
  language: string | undefined,
): Mail {
  const { [purpose]: template, validity, footer } = getMailTexts(language);
  const canProceed = purpose === 'reset' ? hasAccount : !hasAccount;
  if (!canProceed) {
    return { to: email, subject: template.noticeSubject, text: `${template.notice}\n\n${footer}` };
  }
  const text = [template.codeIntroduction, code, validity, footer].join('\n\n');
  return { to: email, subject: template.codeSubject, text };
}
