import { z } from 'zod';

import {
  CODE_LENGTH,
  codeSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordSchema,
} from '@/lib/contract/auth';
import { DELETE_CONFIRMATION } from '@/lib/contract/delete-confirmation';
import { normalizeNumericText } from '@/lib/domain/input/normalize-input';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Accepts a pasted code with spaces, and Devanagari digits. */
const typedCodeSchema = z
  .string()
  .transform((text) => normalizeNumericText(text).replace(/[ -]/g, ''))
  .pipe(codeSchema);

export const signUpCodeFormSchema = z.object({ code: typedCodeSchema });
export const resetCodeFormSchema = z.object({ code: typedCodeSchema, password: passwordSchema });

/** The English word is accepted in every language, for a keyboard that has only Latin letters. */
export function listDeletionWords({ t }: Locale): string[] {
  return [...new Set([t('deletionWord'), DELETE_CONFIRMATION])];
}

/** Translates a violation of the contract's rules, which the forms share with the server. */
export function describeFieldIssue(issue: z.core.$ZodRawIssue, { t }: Locale): string {
  const fieldName = issue.path?.[0];
  if (fieldName === 'email') return t('account:errors.email');
  if (fieldName === 'code') return t('account:errors.codeFormat', { length: CODE_LENGTH });
  if (issue.code === 'too_big') {
    return t('account:errors.passwordTooLong', { length: MAX_PASSWORD_LENGTH });
  }
  if (issue.code === 'too_small' && issue.minimum === MIN_PASSWORD_LENGTH) {
    return t('account:errors.passwordTooShort', { length: MIN_PASSWORD_LENGTH });
  }
  return t('account:errors.passwordRequired');
}
