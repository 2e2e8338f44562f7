import type { Answer, LifeEvent } from '@/lib/contract/records';

/** A question that can be answered, and where the app asks it. */
export type JournalPrompt = Pick<Answer, 'refId' | 'title' | 'question'>;

export type AnswerEntry = Answer & { kind: 'answer' };
export type EventEntry = LifeEvent & { kind: 'lifeEvent' };
export type JournalEntry = AnswerEntry | EventEntry;

/** `profileName` is null when the event's profile is deleted or hidden. */
export type ListedEntry = AnswerEntry | (EventEntry & { profileName: string | null });

export const ENTRY_FILTERS = ['all', 'answer', 'lifeEvent'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

/** The question of an answer or the title of a life event, whether saved or in a draft. */
export function getEntryHeading(entry: { title: string; question?: string }): string {
  return entry.question ?? entry.title;
}
