import * as v from 'valibot';

import { EMPTY_DATE_PARTS, splitDate } from '@/lib/domain/input/date-input';
import { mergeDraftText } from '@/lib/platform/session/merge-draft-text';

import type { JournalEntry, JournalPrompt } from './journal-entry';

const sharedFields = {
  /** The version that is being edited, or null for a new entry. */
  original: v.nullable(v.object({ id: v.string(), createdAt: v.string(), updatedAt: v.string() })),
  title: v.string(),
  text: v.string(),
};

const answerDraft = v.object({
  ...sharedFields,
  kind: v.literal('answer'),
  refId: v.string(),
  question: v.string(),
});

const eventDraft = v.object({
  ...sharedFields,
  kind: v.literal('lifeEvent'),
  profileId: v.nullable(v.string()),
  date: v.object({ day: v.string(), month: v.string(), year: v.string() }),
});

export const entryDraft = v.union([answerDraft, eventDraft]);

/** The editor's fields as typed, with all that is needed to resume on any screen. */
export type EntryDraft = v.InferOutput<typeof entryDraft>;
export type AnswerDraft = v.InferOutput<typeof answerDraft>;
export type EventDraft = v.InferOutput<typeof eventDraft>;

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

/** Keeps the text of both. An event keeps the date of `first`, unless that has no year. */
function mergeDrafts(first: EntryDraft, second: EntryDraft): EntryDraft {
  const text = mergeDraftText(first.text, second.text);
  if (first.kind === 'answer' || second.kind === 'answer') return { ...first, text };
  const title = mergeDraftText(first.title, second.title, ' / ');
  return { ...first, title, text, date: first.date.year ? first.date : second.date };
}

/** Maps `drafts` by `getDraftKey`, and merges those that have the same key. */
export function indexDrafts(drafts: EntryDraft[]): Record<string, EntryDraft> {
  const draftsByKey: Record<string, EntryDraft> = {};
  for (const draft of drafts) {
    const key = getDraftKey(draft);
    draftsByKey[key] = key in draftsByKey ? mergeDrafts(draftsByKey[key], draft) : draft;
  }
  return draftsByKey;
}

/** True when the user has typed no text. A date alone is not worth keeping. */
export function isDraftBlank({ kind, title, text }: EntryDraft): boolean {
  return text.trim() === '' && (kind === 'answer' || title.trim() === '');
}
