import { z } from 'zod';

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

const historySchema = z.array(z.uuid()).max(MAX_HISTORY_LENGTH);

const versionSchema = z.object({
  id: z.uuid(),
  /** Identifies the change that produced this version. */
  mutationId: z.uuid(),
  /** Identifies the rename that set a conversation's title. */
  renameId: z.uuid().optional(),
  /** How often the record has survived a deletion. A device announces each increase. */
  recoveryCount: z.int32().min(0).optional(),
});

/** Null content is a tombstone. */
type KindAndContent = {
  [Kind in RecordKind]: { kind: Kind; content: RecordContent[Kind] | null };
}[RecordKind];

/** Adds `kind` and the matching `content` to `schema`. */
function addContentSchemas<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodType<z.infer<Schema> & KindAndContent> {
  const [first, ...others] = RECORD_KINDS.map((kind) =>
    schema.extend({ kind: z.literal(kind), content: RECORD_SCHEMAS[kind].nullable() }),
  );
  const union: z.ZodType = z.discriminatedUnion('kind', [first, ...others]);
  return union as z.ZodType<z.infer<Schema> & KindAndContent>;
}

export const serverRecordSchema = addContentSchemas(
  versionSchema.extend({
    revision: z.int(),
    history: historySchema,
    /** A concurrent rename that the conversation's current title has replaced. */
    replacedRename: z.object({ id: z.uuid(), title: z.string().max(MAX_LABEL_LENGTH) }).optional(),
  }),
);
export type ServerRecord = z.infer<typeof serverRecordSchema>;

const sentVersionSchema = versionSchema.extend({
  syncState: z.enum(['local', 'pending', 'deleted', 'synced']),
  /** The server revision that this version derives from; 0 for a new record. */
  baseRevision: z.int().min(0),
  /** The history of that revision, then the mutations that the device has sent since. */
  history: historySchema.optional(),
});

export const mutationSchema = addContentSchemas(sentVersionSchema)
  .refine(({ id, content }) => content === null || content.id === id, 'content.id must equal id')
  .refine(
    ({ syncState, content }) =>
      syncState === 'synced' || (syncState === 'deleted') === (content === null),
    'content must be null exactly when syncState is "deleted"',
  );
export type Mutation = z.infer<typeof mutationSchema>;

/** Items are validated one by one, so that a malformed record cannot block its batch. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('applied'),
    revision: z.int(),
    /** The stored version, when its content differs from that of the mutation. */
    latest: serverRecordSchema.nullable(),
  }),
  z.object({ status: z.literal('conflict'), latest: serverRecordSchema }),
  z.object({
    status: z.literal('invalid'),
    reason: z.enum(['malformed', 'record_limit']),
    message: z.string(),
  }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

/** `results` is in the order of the request's `records`. */
export const pushReplySchema = z.object({ results: z.array(mutationResultSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

/** The app takes a result that it cannot parse as a rejection, so that record stays pending. */
export const lenientPushReplySchema = z.object({
  results: z.array(
    mutationResultSchema.catch({
      status: 'invalid',
      reason: 'malformed',
      message: 'The result does not match the schema of this app version',
    }),
  ),
});

export const pullQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,16}-\d{1,16}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export const pullReplySchema = z.object({
  records: z.array(serverRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** True when the server was restored after it issued the request's cursor. */
  reset: z.boolean(),
});

const unparsedRecordSchema = z.looseObject({ kind: z.string(), id: z.string() });
export type UnparsedRecord = z.infer<typeof unparsedRecordSchema>;

/** The app parses records one by one, so that one from a newer version cannot block its page. */
export const lenientPullReplySchema = pullReplySchema.extend({
  records: z.array(unparsedRecordSchema),
});
export type PullReply = z.infer<typeof lenientPullReplySchema>;
