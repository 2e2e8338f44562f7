import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '@/lib/contract/record-registry';
import type { Anniversary, BirthProfile, Message, SavedItem } from '@/lib/contract/records';
import type { SyncCollection, UnparsedRecord } from '@/lib/contract/sync';

const versionColumns = {
  /** The uid of the owning account, or null for a guest record. */
  ownerId: text(),
  /** `local` records are uploaded only after the user agrees. */
  syncState: text({ enum: ['local', 'synced', 'pending', 'deleted'] }).notNull(),
  /** The last server revision that this device has seen; 0 before the first upload. */
  baseRevision: integer().notNull().default(0),
  /** The history of that revision (lib/contract/history.ts), then the mutations sent since. */
  history: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  /** Changes with every local write, so that a repeated push is recognised. */
  mutationId: text().notNull(),
  /** How often the record has survived a deletion. */
  recoveryCount: integer().notNull().default(0),
};

const syncColumns = {
  ...versionColumns,
  /** The record's id in the file or account that it came from. An edit clears it. */
  sourceId: text(),
  /** True if an older app stored the row, so that a null optional field is unknown, not cleared. */
  isPartial: integer({ mode: 'boolean' }).notNull().default(false),
};

export const profiles = sqliteTable(
  'profiles',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    birthDate: text().notNull(),
    birthTime: text(),
    birthSecond: integer(),
    timeCertainty: text().$type<BirthProfile['timeCertainty']>().notNull(),
    timeToleranceMin: integer(),
    placeLabel: text().notNull(),
    latitude: real().notNull(),
    longitude: real().notNull(),
    isPositionApproximate: integer({ mode: 'boolean' }),
    timeZoneId: text().notNull(),
    utcOffsetMin: integer().notNull(),
    offsetOverrideSec: integer(),
    possibleOffsetsSec: text({ mode: 'json' }).$type<number[]>(),
    placeSource: text().$type<BirthProfile['placeSource']>().notNull(),
    groupName: text(),
    note: text(),
    markedAsMeAt: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('profiles_by_sync_state').on(table.syncState, table.ownerId, table.id),
    index('profiles_by_name').on(sql`lower(${table.name})`, table.id),
    index('profiles_by_birth_date').on(table.birthDate, table.id),
    index('profiles_by_creation').on(table.createdAt, table.id),
    index('profiles_by_me_mark')
      .on(table.markedAsMeAt, table.id)
      .where(sql`marked_as_me_at is not null`),
  ],
);

/** Derived from a profile and recomputed when `fingerprint` differs. Never synced. */
export const charts = sqliteTable('charts', {
  profileId: text()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
  fingerprint: text().notNull(),
  computedAt: text().notNull(),
  result: text({ mode: 'json' }).notNull(),
});

/** Derived together with the profile's row in `charts`. Never synced. */
export const dashas = sqliteTable('dashas', {
  profileId: text()
    .primaryKey()
    .references(() => charts.profileId, { onDelete: 'cascade', onUpdate: 'cascade' }),
  periods: text({ mode: 'json' }).notNull(),
});

// Synced tables have no foreign keys to each other: a child can arrive before its parent.
export const conversations = sqliteTable(
  'conversations',
  {
    id: text().primaryKey(),
    profileId: text(),
    title: text().notNull(),
    provider: text().notNull(),
    model: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
    /** Changes with every rename, so that the server can tell one from a stale title. */
    renameId: text(),
  },
  (table) => [
    index('conversations_by_profile').on(table.profileId),
    index('conversations_by_sync_state').on(table.syncState, table.ownerId, table.id),
  ],
);

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    conversationId: text().notNull(),
    role: text().$type<Message['role']>().notNull(),
    text: text().notNull(),
    status: text().$type<Message['status']>().notNull(),
    attachedContext: text(),
    truncated: integer({ mode: 'boolean' }).notNull(),
    provider: text(),
    model: text(),
    isReported: integer({ mode: 'boolean' }),
    failureReason: text().$type<Message['failureReason']>(),
    createdAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('messages_by_conversation').on(table.conversationId, table.createdAt),
    index('messages_by_status').on(table.status),
    index('messages_by_sync_state').on(table.syncState, table.ownerId, table.id, table.status),
  ],
);

export const savedItems = sqliteTable(
  'saved_items',
  {
    id: text().primaryKey(),
    sourceType: text().$type<SavedItem['sourceType']>().notNull(),
    refId: text().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    incompleteReason: text().$type<SavedItem['incompleteReason']>(),
    savedAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('saved_items_by_ref').on(table.refId),
    index('saved_items_by_date').on(table.savedAt),
    index('saved_items_by_sync_state').on(table.syncState, table.ownerId, table.id),
  ],
);

export const answers = sqliteTable(
  'answers',
  {
    id: text().primaryKey(),
    refId: text().notNull(),
    title: text().notNull(),
    question: text().notNull(),
    text: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('answers_by_ref').on(table.refId, table.createdAt, table.id),
    index('answers_by_creation').on(table.createdAt, table.id),
    index('answers_by_sync_state').on(table.syncState, table.ownerId, table.id),
  ],
);

export const lifeEvents = sqliteTable(
  'life_events',
  {
    id: text().primaryKey(),
    profileId: text(),
    date: text().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('life_events_by_profile').on(table.profileId, table.date, table.id),
    index('life_events_by_date').on(table.date, table.id),
    index('life_events_by_creation').on(table.createdAt, table.id),
    index('life_events_by_sync_state').on(table.syncState, table.ownerId, table.id),
  ],
);

export const birthdays = sqliteTable(
  'birthdays',
  {
    id: text().primaryKey(),
    profileId: text().notNull(),
    createdAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    index('birthdays_by_profile').on(table.profileId),
    index('birthdays_by_sync_state').on(table.syncState, table.ownerId, table.id),
  ],
);

export const anniversaries = sqliteTable(
  'anniversaries',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    occasion: text().$type<Anniversary['occasion']>().notNull(),
    origin: text({ mode: 'json' }).$type<Anniversary['origin']>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    ...syncColumns,
  },
  (table) => [index('anniversaries_by_sync_state').on(table.syncState, table.ownerId, table.id)],
);

/** Deletions of account records. `syncState` is `deleted` until the server has confirmed it. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    ...versionColumns,
    ownerId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.kind, table.id] }),
    index('tombstones_by_sync_state').on(table.syncState, table.ownerId, table.kind, table.id),
  ],
);

/** Every account that has signed in on this device. */
export const syncAccounts = sqliteTable('sync_accounts', {
  ownerId: text().primaryKey(),
  email: text().notNull(),
  lastSyncedAt: text(),
});

export const syncCursors = sqliteTable(
  'sync_cursors',
  {
    ownerId: text().notNull(),
    collection: text().$type<SyncCollection>().notNull(),
    cursor: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.collection] })],
);

/** Pulled records that this app version cannot parse, as they were received. */
export const unreadableRecords = sqliteTable(
  'unreadable_records',
  {
    ownerId: text().notNull(),
    collection: text().$type<SyncCollection>().notNull(),
    recordKey: text().notNull(),
    record: text({ mode: 'json' }).$type<UnparsedRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.collection, table.recordKey] })],
);

/** Resolved conflicts that the user has not dismissed. `label` is the record's name or title. */
export const syncConflicts = sqliteTable('sync_conflicts', {
  id: integer().primaryKey(),
  ownerId: text().notNull(),
  /** Null in a notice from version 1. */
  kind: text().$type<RecordKind>(),
  resolution: text({ enum: ['keptBoth', 'recovered', 'deleted', 'renamed'] }).notNull(),
  label: text().notNull(),
  /** For `renamed`, the title that lost. */
  replacedLabel: text(),
});
