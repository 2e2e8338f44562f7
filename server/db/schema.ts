import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  syncEpoch: bigint({ mode: 'number' }).notNull().default(0),
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
  recordCount: integer().notNull().default(0),
  /** The total size of `recordJson` in the user's `syncRecords`. */
  byteCount: bigint({ mode: 'number' }).notNull().default(0),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** A sign-up or password reset that is waiting for its e-mailed code. */
export const attempts = pgTable(
  'attempts',
  {
    idHash: text().primaryKey(),
    purpose: text({ enum: ['signup', 'reset'] }).notNull(),
    email: text().notNull(),
    /** The password chosen at sign-up; null for a reset. */
    passwordHash: text(),
    codeHash: text().notNull(),
    guessCount: integer().notNull().default(0),
    codeExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('attempts_by_email').on(table.email)],
);
export type AttemptRow = typeof attempts.$inferSelect;

/** One StoredRecord (lib/contract/sync-rules.ts) in each row. */
export const syncRecords = pgTable(
  'sync_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    collection: text().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Text, because jsonb rejects NUL and unpaired surrogates. */
    recordJson: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('sync_records_by_sequence').on(table.collection, table.userId, table.sequence),
  ],
);

/** The layout that rate-limiter-flexible expects. `expire` is Unix time in milliseconds. */
export const throttles = pgTable('throttles', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** One row for each version of the gazetteer that was loaded. */
export const gazetteerVersions = pgTable('gazetteer_versions', { version: integer().primaryKey() });

export const places = pgTable('places', {
  id: integer().primaryKey(),
  label: text().notNull(),
  latitude: doublePrecision().notNull(),
  longitude: doublePrecision().notNull(),
  timeZoneId: text().notNull(),
  /** The words and phonetic keys of its regions and its PIN code, with a space around each. */
  regionWords: text().notNull(),
  /** `{ name, distanceKm }`. Set only for an approximate position. */
  nearestTown: json(),
});

export const placeNames = pgTable(
  'place_names',
  {
    name: text().notNull(),
    placeId: integer().notNull(),
    weight: real().notNull(),
    /** Whether the name is matched by misspellings that keep its first three letters. */
    isProminent: boolean().notNull(),
    /** True for the name of the place's state or district, which matches only in full. */
    isStateName: boolean().notNull(),
    /** Whether the name is matched by any of its prefixes, and by misspellings of its start. */
    isMajor: boolean().notNull().default(false),
    countryCode: text().notNull().default(''),
    /** Set for the Latin names of Indian and Nepali places. */
    phoneticKey: text(),
  },
  ({ name, phoneticKey, weight, placeId, countryCode }) => [
    index('place_names_by_prefix').on(name.op('text_pattern_ops')),
    index('place_names_by_phonetic_key')
      .on(phoneticKey)
      .where(sql`phonetic_key IS NOT NULL`),
    index('major_names_by_prefix')
      .on(name.op('text_pattern_ops'))
      .where(sql`is_major`),
    // These hold every column that a spelling search reads, so that it never visits the table.
    index('prominent_names_by_start')
      .on(sql`left(name, 3)`, sql`length(name)`, weight, name, placeId, countryCode)
      .where(sql`is_prominent`),
    index('major_names_by_initial')
      .on(sql`left(name, 1)`, sql`length(name)`, weight, name, placeId, countryCode)
      .where(sql`is_major`),
    index('major_names_by_end')
      .on(sql`right(name, 3)`, sql`length(name)`, weight, name, placeId, countryCode)
      .where(sql`is_major`),
  ],
);
