import * as v from 'valibot';

import { listPathKeys } from '@/lib/contract/describe-issues';
import {
  MAX_ENTRY_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  type BirthProfile,
} from '@/lib/contract/records';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { createParserSchema } from '@/lib/features/pickers/input-errors';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { EntryDraft } from './entry-draft';
import type { AnswerEntry, EventEntry } from './journal-entry';

type VersionField = 'id' | 'createdAt' | 'updatedAt';
export type EntryFields = Omit<AnswerEntry, VersionField> | Omit<EventEntry, VersionField>;
export type DraftErrors = Partial<Record<'title' | 'date' | 'text', string>>;

function createTypedTextSchema(maxLength: number, { t }: Locale): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxCodePoints(maxLength, ({ input }) =>
      t('journal:errors.tooLong', { maxLength, length: [...input].length }),
    ),
  );
}

function createDateSchema(
  profile: BirthProfile | null,
  locale: Locale,
): v.GenericSchema<unknown, string> {
  const schema = createParserSchema(parseSelectableDate, locale);
  if (!profile) return schema;
  const { name, birthDate } = profile;
  const message = locale.t('journal:errors.beforeBirth', {
    name,
    date: locale.formatCalendarDate(birthDate, 'long'),
  });
  return v.pipe(
    schema,
    v.check((date) => date >= birthDate, message),
  );
}

function createDraftSchema(
  profile: BirthProfile | null,
  locale: Locale,
): v.GenericSchema<unknown, EntryFields> {
  const { t } = locale;
  const text = createTypedTextSchema(MAX_ENTRY_LENGTH, locale);
  return v.variant('kind', [
    v.object({
      kind: v.literal('answer'),
      refId: v.string(),
      title: v.string(),
      question: v.string(),
      text: v.pipe(text, v.nonEmpty(t('journal:errors.emptyAnswer'))),
    }),
    v.object({
      kind: v.literal('lifeEvent'),
      profileId: v.nullable(v.string()),
      date: createDateSchema(profile, locale),
      title: v.pipe(
        createTypedTextSchema(MAX_EVENT_TITLE_LENGTH, locale),
        v.nonEmpty(t('journal:errors.emptyTitle')),
      ),
      text,
    }),
  ]);
}

/** `fields` is null exactly when `errors` has a message. `profile` is that of a life event. */
export function parseDraft(
  draft: EntryDraft,
  profile: BirthProfile | null,
  locale: Locale,
): { fields: EntryFields | null; errors: DraftErrors } {
  const result = v.safeParse(createDraftSchema(profile, locale), draft);
  if (result.success) return { fields: result.output, errors: {} };
  const messages = result.issues.map((issue) => [listPathKeys(issue)[0], issue.message]);
  return { fields: null, errors: Object.fromEntries(messages) };
}
