import * as s from 'superstruct';

import { EMPTY_DATE_PARTS, splitDate } from '@/lib/domain/input/date-input';

import type { JournalEntry, JournalPrompt } from './journal-entry';

const sharedFields = {
  /** The version that is being edited, or null for a new entry. */
  original: s.nullable(s.object({ id: s.string(), createdAt: s.string(), updatedAt: s.string() })),
  title: s.string(),
  text: s.string(),
};

const answerDraft = s.object({
  ...sharedFields,
  kind: s.literal('answer'),
  refId: s.string(),
  question: s.string(),
});

const eventDraft = s.object({
  ...sharedFields,
  kind: s.literal('lifeEvent'),
  profileId: s.nullable(s.string()),
  date: s.object({ day: s.string(), month: s.string(), year: s.string() }),
});

export const entryDraft = s.union([answerDraft, eventDraft]);

/** The editor's fields as typed, with all that is needed to resume on any screen. */
export type EntryDraft = s.Infer<typeof entryDraft>;
export type AnswerDraft = s.Infer<typeof answerDraft>;
export type EventDraft = s.Infer<typeof eventDraft>;

export function createAnswerDraft({ refId, title, question }: JournalPrompt): AnswerDraft {
  return { kind: 'answer', original: null, refId, title, question, text: '' };
}

/** `date` is `YYYY-MM-DD`. */
export function createEventDraft(profileId: string | null, date?: string): EventDraft {
  const dateParts = date ? splitDate(date) : EMPTY_DATE_PARTS;
  return { kind: 'lifeEvent', original: null, profileId, date: dateParts, title: '', text: '' };
}

export function createEditDraft(entry: JournalEntry): EntryDraft {
  const { id, createdAt, updatedAt, title, text } = entry;
  const emptyDraft =
    entry.kind === 'answer'
      ? createAnswerDraft(entry)
      : createEventDraft(entry.profileId, entry.date);
  return { ...emptyDraft, original: { id, createdAt, updatedAt }, title, text };
}

/** One draft is kept for each entry, for each question and for each profile's new event. */
export function getDraftKey(draft: EntryDraft): string {
  if (draft.original) return draft.original.id;
  return draft.kind === 'answer' ? draft.refId : `new-event/${draft.profileId}`;
}

/** True when the user has typed no text. A date alone is not worth keeping. */
export function isDraftBlank({ kind, title, text }: EntryDraft): boolean {
  return text.trim() === '' && (kind === 'answer' || title.trim() === '');
}
