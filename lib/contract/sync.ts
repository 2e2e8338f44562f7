import * as v from 'valibot';

import {
  coerceToNumber,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  integerSchema,
  uuidSchema,
} from './formats';
import { MAX_BATCH_SIZE, MAX_HISTORY_LENGTH, MAX_PAGE_SIZE } from './limits';
import {
  RECORD_KINDS,
  RECORD_REGISTRY,
  type RecordContent,
  type RecordKind,
} from './record-registry';
import { MAX_LABEL_LENGTH, RECORD_SCHEMAS } from './records';

export const SYNC_COLLECTIONS = [
  ...new Set(RECORD_KINDS.map((kind) => RECORD_REGISTRY[kind].collection)),
];
export type SyncCollection = (typeof SYNC_COLLECTIONS)[number];

const MAX_INT32 = 2 ** 31 - 1;

const historySchema = createListSchema(uuidSchema, MAX_HISTORY_LENGTH);

const versionSchema = v.object({
  id: uuidSchema,
  /** Identifies the change that produced this version. */
  mutationId: uuidSchema,
  /** Identifies the rename that set a conversation's title. */
  renameId: v.optional(uuidSchema),
  /** How often the record has survived a deletion. A device announces each increase. */
  recoveryCount: v.optional(createIntegerSchema(0, MAX_INT32)),
});

/** Null content is a tombstone. */
type KindAndContent = {
  [Kind in RecordKind]: { kind: Kind; content: RecordContent[Kind] | null };
}[RecordKind];

type RecordSchema<Entries extends v.ObjectEntries> = v.GenericSchema<
  unknown,
  v.InferOutput<v.ObjectSchema<Entries, undefined>> & KindAndContent
>;

/** An object with `entries`, `kind` and the matching `content`. */
function addContentSchemas<Entries extends v.ObjectEntries>(
  entries: Entries,
): RecordSchema<Entries> {
  const options = RECORD_KINDS.map((kind) =>
    v.object({ ...entries, kind: v.literal(kind), content: v.nullable(RECORD_SCHEMAS[kind]) }),
  );
  const union: v.GenericSchema = v.variant('kind', options);
  return union as RecordSchema<Entries>;
}

export const serverRecordSchema = addContentSchemas({
  ...versionSchema.entries,
  revision: integerSchema,
  history: historySchema,
  /** A concurrent rename that the conversation's current title has replaced. */
  replacedRename: v.optional(
    v.object({ id: uuidSchema, title: createTextSchema(MAX_LABEL_LENGTH) }),
  ),
});
export type ServerRecord = v.InferOutput<typeof serverRecordSchema>;

const sentVersionSchema = v.object({
  ...versionSchema.entries,
  syncState: v.picklist(['local', 'pending', 'deleted', 'synced']),
  /** The server revision that this version derives from; 0 for a new record. */
  baseRevision: createIntegerSchema(0),
  /** The history of that revision, then the mutations that the device has sent since. */
  history: v.optional(historySchema),
});

export const mutationSchema = v.pipe(
  addContentSchemas(sentVersionSchema.entries),
  v.check(({ id, content }) => content === null || content.id === id, 'content.id must equal id'),
  v.check(
    ({ syncState, content }) =>
      syncState === 'synced' || (syncState === 'deleted') === (content === null),
    'content must be null exactly when syncState is "deleted"',
  ),
);
export type Mutation = v.InferOutput<typeof mutationSchema>;

/** Items are validated one by one, so that a malformed record cannot block its batch. */
export const pushRequestSchema = v.object({
  records: createListSchema(v.unknown(), MAX_BATCH_SIZE),
});

const mutationResultSchema = v.variant('status', [
  v.object({
    status: v.literal('applied'),
    revision: integerSchema,
    /** The stored version, when its content differs from that of the mutation. */
    latest: v.nullable(serverRecordSchema),
  }),
  v.object({ status: v.literal('conflict'), latest: serverRecordSchema }),
  v.object({
    status: v.literal('invalid'),
    reason: v.picklist(['malformed', 'record_limit']),
    message: v.string(),
  }),
]);
export type MutationResult = v.InferOutput<typeof mutationResultSchema>;

/** `results` is in the order of the request's `records`. */
export const pushReplySchema = v.object({ results: v.array(mutationResultSchema) });
export type PushReply = v.InferOutput<typeof pushReplySchema>;

/** The app takes a result that it cannot parse as a rejection, so that record stays pending. */
export const lenientPushReplySchema = v.object({
  results: v.array(
    v.fallback(mutationResultSchema, {
      status: 'invalid',
      reason: 'malformed',
      message: 'The result does not match the schema of this app version',
    }),
  ),
});

export const pullQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,16}-\d{1,16}$/))),
  limit: v.optional(coerceToNumber(createIntegerSchema(1, MAX_PAGE_SIZE)), MAX_PAGE_SIZE),
});

export const pullReplySchema = v.object({
  records: v.array(serverRecordSchema),
  cursor: v.string(),
  hasMore: v.boolean(),
  /** True when the server was restored after it issued the request's cursor. */
  reset: v.boolean(),
});

const unparsedRecordSchema = v.looseObject({ kind: v.string(), id: v.string() });
export type UnparsedRecord = v.InferOutput<typeof unparsedRecordSchema>;

/** The app parses records one by one, so that one from a newer version cannot block its page. */
export const lenientPullReplySchema = v.object({
  ...pullReplySchema.entries,
  records: v.array(unparsedRecordSchema),
});
export type PullReply = v.InferOutput<typeof lenientPullReplySchema>;
