import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { LifeEvent } from '@/lib/contract/records';
import type { Database } from '@/lib/platform/storage/local-store';
import { filterVisible } from '@/lib/platform/storage/records';
import { answers, lifeEvents, profiles } from '@/lib/platform/storage/schema';

import type { AnswerEntry, EntryFilter, ListedEntry } from './journal-entry';

const ANSWER_COLUMNS = {
  kind: sql<'answer'>`'answer'`,
  id: answers.id,
  refId: answers.refId,
  title: answers.title,
  question: answers.question,
  text: answers.text,
  createdAt: answers.createdAt,
  updatedAt: answers.updatedAt,
};

const EVENT_COLUMNS = {
  kind: sql<'lifeEvent'>`'lifeEvent'`,
  id: lifeEvents.id,
  profileId: lifeEvents.profileId,
  date: lifeEvents.date,
  title: lifeEvents.title,
  text: lifeEvents.text,
  createdAt: lifeEvents.createdAt,
  updatedAt: lifeEvents.updatedAt,
};

interface PageRequest {
  filter: EntryFilter;
  limit: number;
  /** The last entry of the previous page. */
  cursor?: ListedEntry;
}

/** Life events on their own are ordered by when they happened; otherwise by when they were written. */
function getSortValue(entry: ListedEntry, filter: EntryFilter): string {
  return filter === 'lifeEvent' && entry.kind === 'lifeEvent' ? entry.date : entry.createdAt;
}

function filterAfterCursor(
  sortColumn: Column,
  idColumn: Column,
  { filter, cursor }: PageRequest,
): SQL | undefined {
  return (
    cursor && sql`(${sortColumn}, ${idColumn}) < (${getSortValue(cursor, filter)}, ${cursor.id})`
  );
}

async function selectAnswerPage(
  database: Database,
  request: PageRequest,
  userId: string | null,
): Promise<ListedEntry[]> {
  const isAfterCursor = filterAfterCursor(answers.createdAt, answers.id, request);
  return database
    .select(ANSWER_COLUMNS)
    .from(answers)
    .where(and(filterVisible(answers, userId), isAfterCursor))
    .orderBy(desc(answers.createdAt), desc(answers.id))
    .limit(request.limit);
}

async function selectEventPage(
  database: Database,
  request: PageRequest,
  userId: string | null,
): Promise<ListedEntry[]> {
  const sortColumn = request.filter === 'lifeEvent' ? lifeEvents.date : lifeEvents.createdAt;
  const isAfterCursor = filterAfterCursor(sortColumn, lifeEvents.id, request);
  return database
    .select({ ...EVENT_COLUMNS, profileName: profiles.name })
    .from(lifeEvents)
    .leftJoin(profiles, and(eq(profiles.id, lifeEvents.profileId), filterVisible(profiles, userId)))
    .where(and(filterVisible(lifeEvents, userId), isAfterCursor))
    .orderBy(desc(sortColumn), desc(lifeEvents.id))
    .limit(request.limit);
}

/** One page, latest first. */
export async function selectEntries(
  database: Database,
  request: PageRequest,
  userId: string | null,
): Promise<ListedEntry[]> {
  const { filter, limit } = request;
  const entries = [
    ...(filter === 'lifeEvent' ? [] : await selectAnswerPage(database, request, userId)),
    ...(filter === 'answer' ? [] : await selectEventPage(database, request, userId)),
  ];
  const getSortKey = (entry: ListedEntry): string => `${getSortValue(entry, filter)} ${entry.id}`;
  return entries
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1))
    .slice(0, limit);
}

export async function findLatestAnswer(
  database: Database,
  refId: string,
  userId: string | null,
): Promise<AnswerEntry | null> {
  const [answer] = await database
    .select(ANSWER_COLUMNS)
    .from(answers)
    .where(and(eq(answers.refId, refId), filterVisible(answers, userId)))
    .orderBy(desc(answers.createdAt), desc(answers.id))
    .limit(1);
  return answer ?? null;
}

/** Earliest first. */
export async function selectLifeEvents(
  database: Database,
  profileId: string,
  userId: string | null,
): Promise<LifeEvent[]> {
  return database
    .select(EVENT_COLUMNS)
    .from(lifeEvents)
    .where(and(eq(lifeEvents.profileId, profileId), filterVisible(lifeEvents, userId)))
    .orderBy(lifeEvents.date, lifeEvents.id);
}
