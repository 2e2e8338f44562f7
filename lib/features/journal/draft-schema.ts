import { z } from 'zod';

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

function createTextSchema(maxLength: number, { t }: Locale): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) =>
        t('journal:errors.tooLong', { maxLength, length: String(input).length }),
    });
}

function createDateSchema(profile: BirthProfile | null, locale: Locale): z.ZodType<string> {
  const schema = createParserSchema(parseSelectableDate, locale);
  if (!profile) return schema;
  const { name, birthDate } = profile;
  const message = locale.t('journal:errors.beforeBirth', {
    name,
    date: locale.formatCalendarDate(birthDate, 'long'),
  });
  return schema.refine((date) => date >= birthDate, message);
}

function createDraftSchema(profile: BirthProfile | null, locale: Locale): z.ZodType<EntryFields> {
  const { t } = locale;
  const text = createTextSchema(MAX_ENTRY_LENGTH, locale);
  return z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('answer'),
      refId: z.string(),
      title: z.string(),
      question: z.string(),
      text: text.min(1, t('journal:errors.emptyAnswer')),
    }),
    z.object({
      kind: z.literal('lifeEvent'),
      profileId: z.string().nullable(),
      date: createDateSchema(profile, locale),
      title: createTextSchema(MAX_EVENT_TITLE_LENGTH, locale).min(
        1,
        t('journal:errors.emptyTitle'),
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
  const { data = null, error } = createDraftSchema(profile, locale).safeParse(draft);
  const messages = (error?.issues ?? []).map(({ path, message }) => [path[0], message]);
  return { fields: data, errors: Object.fromEntries(messages) };
}
