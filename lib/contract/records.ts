import { z } from 'zod';

import { CHAT_FAILURE_REASONS } from './chat-failures';
import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from './limits';

/** Content of the user's records, as synced and exported. Sync metadata is not part of it. */

export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_ENTRY_LENGTH = 10_000;
export const MAX_EVENT_TITLE_LENGTH = 80;
export const MIN_BIRTH_DATE = '1800-01-01';
/** Fixed, so that a record's validity does not depend on a clock. The editor also refuses the future. */
export const MAX_BIRTH_DATE = '2100-12-31';
export const MAX_POSSIBLE_OFFSETS = 16;
export const MAX_PROFILE_NOTE_LENGTH = 1000;

const recordId = z.uuid();
const timestamp = z.iso.datetime();
const label = z.string().max(MAX_LABEL_LENGTH);
const longText = z.string().max(MAX_TEXT_LENGTH);
const entryText = z.string().max(MAX_ENTRY_LENGTH);
const appPath = label.regex(/^\/[a-z]/);
const offsetSeconds = z.int().min(-86_400).max(86_400);

function createDateSchema(fieldName: string): z.ZodISODate {
  return z.iso.date().refine((date) => date >= MIN_BIRTH_DATE && date <= MAX_BIRTH_DATE, {
    error: `${fieldName} must be from ${MIN_BIRTH_DATE} to ${MAX_BIRTH_DATE}`,
  });
}

export const profileSchema = z.object({
  id: recordId,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  birthDate: createDateSchema('birthDate'),
  birthTime: z.iso.time({ precision: -1 }).nullable(),
  /** The seconds of `birthTime`, if they were recorded. */
  birthSecond: z.int().min(0).max(59).nullish(),
  timeCertainty: z.enum(['exact', 'approximate', 'unknown']),
  timeToleranceMin: z.int().min(MIN_TOLERANCE_MINUTES).max(MAX_TOLERANCE_MINUTES).nullable(),
  placeLabel: label,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  /** True for a postal locality, whose coordinates can be tens of kilometres out. */
  isPositionApproximate: z.boolean().nullish(),
  timeZoneId: z.string().min(1).max(64),
  utcOffsetMin: z.int().min(-1440).max(1440),
  /** The user's own choice of UTC offset, which takes precedence over the zone data. */
  offsetOverrideSec: offsetSeconds.nullable(),
  /** The offsets of a question that the user answered with "Not sure". The chart covers them all. */
  possibleOffsetsSec: z.array(offsetSeconds).min(2).max(MAX_POSSIBLE_OFFSETS).nullish(),
  placeSource: z.enum(['search', 'manual', 'device']),
  groupName: z.string().max(MAX_NAME_LENGTH).nullish(),
  note: z.string().max(MAX_PROFILE_NOTE_LENGTH).nullish(),
  /** Among one owner's profiles, the one with the latest value is "Me". */
  markedAsMeAt: timestamp.nullish(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type BirthProfile = z.infer<typeof profileSchema>;

const conversationSchema = z.object({
  id: recordId,
  profileId: recordId.nullable(),
  title: label,
  provider: label,
  model: label,
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Conversation = z.infer<typeof conversationSchema>;

const messageSchema = z.object({
  id: recordId,
  conversationId: recordId,
  role: z.enum(['user', 'assistant']),
  text: longText,
  status: z.enum(['sending', 'streaming', 'complete', 'stopped', 'failed']),
  attachedContext: longText.nullable(),
  /** True when the provider ended the reply at its output limit. */
  truncated: z.boolean(),
  /** The source of a reply. Where they are not set, those of the conversation apply. */
  provider: label.nullish(),
  model: label.nullish(),
  isReported: z.boolean().nullish(),
  failureReason: z.enum(CHAT_FAILURE_REASONS).nullish(),
  createdAt: timestamp,
});
export type Message = z.infer<typeof messageSchema>;

export const savedItemSchema = z.object({
  id: recordId,
  sourceType: z.enum(['editorial', 'guidance', 'ai']),
  /** In-app path of the source, such as `/guidance/career?prompt=3`. It identifies the item. */
  refId: appPath,
  title: label,
  text: longText,
  /** Set for an AI reply that did not reach its end. */
  incompleteReason: z.enum(['stopped', 'truncated']).nullish(),
  savedAt: timestamp,
});
export type SavedItem = z.infer<typeof savedItemSchema>;

/** A journal entry that answers one of the app's questions. A question can have many answers. */
const answerSchema = z.object({
  id: recordId,
  /** In-app path of the question. It identifies the question in every language. */
  refId: appPath,
  /** The title of the question's source. */
  title: label,
  question: longText,
  text: entryText,
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Answer = z.infer<typeof answerSchema>;

/** A journal entry about one date in a profile's life. */
const lifeEventSchema = z.object({
  id: recordId,
  /** Nullable, because an event outlives a profile that another device deleted concurrently. */
  profileId: recordId.nullable(),
  date: createDateSchema('date'),
  title: z.string().max(MAX_EVENT_TITLE_LENGTH),
  text: entryText,
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type LifeEvent = z.infer<typeof lifeEventSchema>;

/** Shows a profile's birthday in the calendar. The tithi is derived from the profile. */
const birthdaySchema = z.object({
  id: recordId,
  profileId: recordId,
  createdAt: timestamp,
});

const civilOriginSchema = z.object({
  kind: z.literal('civil'),
  date: createDateSchema('date'),
  /** Null when it is unknown. */
  time: profileSchema.shape.birthTime,
  place: profileSchema.pick({
    placeLabel: true,
    latitude: true,
    longitude: true,
    timeZoneId: true,
  }),
});

const lunarOriginSchema = z.object({
  kind: z.literal('lunar'),
  reckoning: z.enum(['amanta', 'purnimanta']),
  /** 0 is Chaitra, as `reckoning` names it. */
  month: z.int().min(0).max(11),
  isAdhika: z.boolean(),
  /** 15 is Purnima and 30 is Amavasya. */
  tithi: z.int().min(1).max(30),
});

/** A date that a family keeps every year by its tithi. */
export const anniversarySchema = z.object({
  id: recordId,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  occasion: z.enum(['shraddha', 'birthday', 'other']),
  /** The original event, as the user entered it. */
  origin: z.discriminatedUnion('kind', [civilOriginSchema, lunarOriginSchema]),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Anniversary = z.infer<typeof anniversarySchema>;

/** Each kind also has an entry in record-registry.ts. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  conversation: conversationSchema,
  message: messageSchema.refine(({ status }) => status !== 'sending' && status !== 'streaming', {
    path: ['status'],
    error: 'status must not be "sending" or "streaming"',
  }),
  saved: savedItemSchema,
  answer: answerSchema,
  lifeEvent: lifeEventSchema,
  birthday: birthdaySchema,
  anniversary: anniversarySchema,
};
