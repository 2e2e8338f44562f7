import * as v from 'valibot';

import { CHAT_FAILURE_REASONS } from './chat-failures';
import {
  clockTimeSchema,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  timestampSchema,
  uuidSchema,
} from './formats';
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

const label = createTextSchema(MAX_LABEL_LENGTH);
const longText = createTextSchema(MAX_TEXT_LENGTH);
const entryText = createTextSchema(MAX_ENTRY_LENGTH);
const appPath = v.pipe(label, v.regex(/^\/[a-z]/));
const offsetSeconds = createIntegerSchema(-86_400, 86_400);

function createDateSchema(fieldName: string): v.GenericSchema<string> {
  return v.pipe(
    dateSchema,
    v.check(
      (date) => date >= MIN_BIRTH_DATE && date <= MAX_BIRTH_DATE,
      `${fieldName} must be from ${MIN_BIRTH_DATE} to ${MAX_BIRTH_DATE}`,
    ),
  );
}

export const profileSchema = v.object({
  id: uuidSchema,
  name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty()),
  birthDate: createDateSchema('birthDate'),
  birthTime: v.nullable(clockTimeSchema),
  /** The seconds of `birthTime`, if they were recorded. */
  birthSecond: v.nullish(createIntegerSchema(0, 59)),
  timeCertainty: v.picklist(['exact', 'approximate', 'unknown']),
  timeToleranceMin: v.nullable(createIntegerSchema(MIN_TOLERANCE_MINUTES, MAX_TOLERANCE_MINUTES)),
  placeLabel: label,
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  /** True for a postal locality, whose coordinates can be tens of kilometres out. */
  isPositionApproximate: v.nullish(v.boolean()),
  timeZoneId: v.pipe(createTextSchema(64), v.nonEmpty()),
  utcOffsetMin: createIntegerSchema(-1440, 1440),
  /** The user's own choice of UTC offset, which takes precedence over the zone data. */
  offsetOverrideSec: v.nullable(offsetSeconds),
  /** The offsets of a question that the user answered with "Not sure". The chart covers them all. */
  possibleOffsetsSec: v.nullish(
    v.pipe(createListSchema(offsetSeconds, MAX_POSSIBLE_OFFSETS), v.minLength(2)),
  ),
  placeSource: v.picklist(['search', 'manual', 'device']),
  groupName: v.nullish(createTextSchema(MAX_NAME_LENGTH)),
  note: v.nullish(createTextSchema(MAX_PROFILE_NOTE_LENGTH)),
  /** Among one owner's profiles, the one with the latest value is "Me". */
  markedAsMeAt: v.nullish(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type BirthProfile = v.InferOutput<typeof profileSchema>;

const conversationSchema = v.object({
  id: uuidSchema,
  profileId: v.nullable(uuidSchema),
  title: label,
  provider: label,
  model: label,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Conversation = v.InferOutput<typeof conversationSchema>;

const messageSchema = v.object({
  id: uuidSchema,
  conversationId: uuidSchema,
  role: v.picklist(['user', 'assistant']),
  text: longText,
  status: v.picklist(['sending', 'streaming', 'complete', 'stopped', 'failed']),
  attachedContext: v.nullable(longText),
  /** True when the provider ended the reply at its output limit. */
  truncated: v.boolean(),
  /** The source of a reply. Where they are not set, those of the conversation apply. */
  provider: v.nullish(label),
  model: v.nullish(label),
  isReported: v.nullish(v.boolean()),
  failureReason: v.nullish(v.picklist(CHAT_FAILURE_REASONS)),
  createdAt: timestampSchema,
});
export type Message = v.InferOutput<typeof messageSchema>;

export const savedItemSchema = v.object({
  id: uuidSchema,
  sourceType: v.picklist(['editorial', 'guidance', 'ai']),
  /** In-app path of the source, such as `/guidance/career?prompt=3`. It identifies the item. */
  refId: appPath,
  title: label,
  text: longText,
  /** Set for an AI reply that did not reach its end. */
  incompleteReason: v.nullish(v.picklist(['stopped', 'truncated'])),
  savedAt: timestampSchema,
});
export type SavedItem = v.InferOutput<typeof savedItemSchema>;

/** A journal entry that answers one of the app's questions. A question can have many answers. */
const answerSchema = v.object({
  id: uuidSchema,
  /** In-app path of the question. It identifies the question in every language. */
  refId: appPath,
  /** The title of the question's source. */
  title: label,
  question: longText,
  text: entryText,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Answer = v.InferOutput<typeof answerSchema>;

/** A journal entry about one date in a profile's life. */
const lifeEventSchema = v.object({
  id: uuidSchema,
  /** Nullable, because an event outlives a profile that another device deleted concurrently. */
  profileId: v.nullable(uuidSchema),
  date: createDateSchema('date'),
  title: createTextSchema(MAX_EVENT_TITLE_LENGTH),
  text: entryText,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type LifeEvent = v.InferOutput<typeof lifeEventSchema>;

/** Shows a profile's birthday in the calendar. The tithi is derived from the profile. */
const birthdaySchema = v.object({
  id: uuidSchema,
  profileId: uuidSchema,
  createdAt: timestampSchema,
});

const civilOriginSchema = v.object({
  kind: v.literal('civil'),
  date: createDateSchema('date'),
  /** Null when it is unknown. */
  time: profileSchema.entries.birthTime,
  place: v.pick(profileSchema, ['placeLabel', 'latitude', 'longitude', 'timeZoneId']),
});

const lunarOriginSchema = v.object({
  kind: v.literal('lunar'),
  reckoning: v.picklist(['amanta', 'purnimanta']),
  /** 0 is Chaitra, as `reckoning` names it. */
  month: createIntegerSchema(0, 11),
  isAdhika: v.boolean(),
  /** 15 is Purnima and 30 is Amavasya. */
  tithi: createIntegerSchema(1, 30),
});

/** A date that a family keeps every year by its tithi. */
export const anniversarySchema = v.object({
  id: uuidSchema,
  name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty()),
  occasion: v.picklist(['shraddha', 'birthday', 'other']),
  /** The original event, as the user entered it. */
  origin: v.variant('kind', [civilOriginSchema, lunarOriginSchema]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Anniversary = v.InferOutput<typeof anniversarySchema>;

/** Each kind also has an entry in record-registry.ts. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  conversation: conversationSchema,
  message: v.pipe(
    messageSchema,
    v.forward(
      v.check(
        ({ status }) => status !== 'sending' && status !== 'streaming',
        'status must not be "sending" or "streaming"',
      ),
      ['status'],
    ),
  ),
  saved: savedItemSchema,
  answer: answerSchema,
  lifeEvent: lifeEventSchema,
  birthday: birthdaySchema,
  anniversary: anniversarySchema,
};
