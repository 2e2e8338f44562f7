import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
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

export const places = pgTable('places', {
  id: integer().primaryKey(),
  label: text().notNull(),
  latitude: doublePrecision().notNull(),
  longitude: doublePrecision().notNull(),
  timeZoneId: text().notNull(),
  /** Normalised district, state and country words, with a space before and after each. */
  regionWords: text().notNull(),
});

export const placeNames = pgTable(
  'place_names',
  {
    name: text().notNull(),
    placeId: integer().notNull(),
    weight: real().notNull(),
    /** Whether the name is also matched by misspellings and by very short prefixes. */
    isProminent: boolean().notNull(),
    /** True for the name of the place's state, which matches only in full. */
    isStateName: boolean().notNull(),
  },
  (table) => [
    index('place_names_by_prefix').on(table.name.op('text_pattern_ops')),
    index('place_names_by_trigram')
      .using('gin', table.name.op('gin_trgm_ops'))
      .where(sql`is_prominent`),
  ],
);
