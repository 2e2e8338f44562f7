import * as v from 'valibot';

import {
  CODE_LENGTH,
  codeSchema,
  DELETE_CONFIRMATION,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordSchema,
} from '@/lib/contract/auth';
import { listPathKeys } from '@/lib/contract/describe-issues';
import { normalizeNumericText } from '@/lib/domain/input/normalize-input';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Accepts a pasted code with spaces, and Devanagari digits. */
const typedCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => normalizeNumericText(text).replace(/[ -]/g, '')),
  codeSchema,
);

export const signUpCodeFormSchema = v.object({ code: typedCodeSchema });
export const resetCodeFormSchema = v.object({ code: typedCodeSchema, password: passwordSchema });

/** The English word is accepted in every language, for a keyboard that has only Latin letters. */
export function listDeletionWords({ t }: Locale): string[] {
  return [...new Set([t('deletionWord'), DELETE_CONFIRMATION])];
}

function describeFieldIssue(issue: v.GenericIssue, { t }: Locale): string {
  const [fieldName] = listPathKeys(issue);
  if (fieldName === 'email') return t('account:errors.email');
  if (fieldName === 'code') return t('account:errors.codeFormat', { length: CODE_LENGTH });
  if (issue.type === 'non_empty') return t('account:errors.passwordRequired');
  return issue.type === 'min_code_points'
    ? t('account:errors.passwordTooShort', { length: MIN_PASSWORD_LENGTH })
    : t('account:errors.passwordTooLong', { length: MAX_PASSWORD_LENGTH });
}

/** Translates violations of the contract's rules, which the forms share with the server. */
export function translateIssues<Values>(
  schema: v.GenericSchema<Values>,
  locale: Locale,
): v.GenericSchema<Values> {
  return v.pipe(
    v.custom<Values>(() => true),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = v.safeParse(schema, dataset.value);
      if (result.success) return result.output;
      for (const issue of result.issues) {
        addIssue({ path: issue.path, message: describeFieldIssue(issue, locale) });
      }
      return NEVER;
    }),
  );
}
