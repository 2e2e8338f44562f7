import { z } from 'zod';

import { MAX_BATCH_SIZE, MAX_MUTATION_IDS, MAX_PAGE_SIZE } from './limits';
import { conversationSchema, messageSchema, profileSchema, savedItemSchema } from './records';
import { versionVectorSchema } from './version-vector';

export const SYNC_COLLECTIONS = ['profiles', 'conversations', 'saved'] as const;
export type SyncCollection = (typeof SYNC_COLLECTIONS)[number];

export type RecordKind = 'profile' | 'conversation' | 'message' | 'saved';

export const COLLECTION_BY_KIND: Record<RecordKind, SyncCollection> = {
  profile: 'profiles',
  conversation: 'conversations',
  message: 'conversations',
  saved: 'saved',
};

const finishedMessageSchema = messageSchema.extend({
  status: messageSchema.shape.status.exclude(['sending', 'streaming']),
});

/** Null content is a tombstone. */
const envelopeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('profile'), content: profileSchema.nullable() }),
  z.object({ kind: z.literal('conversation'), content: conversationSchema.nullable() }),
  z.object({ kind: z.literal('message'), content: finishedMessageSchema.nullable() }),
  z.object({ kind: z.literal('saved'), content: savedItemSchema.nullable() }),
]);

// Half of the safe integer range, so that a counter raised to this value can still be incremented.
const MAX_BASE_REVISION = 2 ** 52;

const serverRecordSchema = z
  .object({ id: z.uuid(), revision: z.int(), versionVector: versionVectorSchema.optional() })
  .and(envelopeSchema);
export type ServerRecord = z.infer<typeof serverRecordSchema>;

export const mutationSchema = z
  .object({
    id: z.uuid(),
    /** `synced` marks an unchanged copy that is uploaded again after a `reset`. */
    syncState: z.enum(['local', 'pending', 'deleted', 'synced']),
    /** The server revision that this version derives from; 0 for a new record. */
    baseRevision: z.int().min(0).max(MAX_BASE_REVISION),
    /** The `versionVector` that came with that revision, if any. */
    baseVector: versionVectorSchema.optional(),
    mutationId: z.uuid(),
    /** Earlier mutations of this record that the device sent without receiving a result. */
    unconfirmedMutationIds: z.array(z.uuid()).max(MAX_MUTATION_IDS).optional(),
  })
  .and(envelopeSchema)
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
    versionVector: versionVectorSchema.optional(),
    /** The server's copy, when it has changed again since `revision`. */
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
export type PullReply = z.infer<typeof pullReplySchema>;
