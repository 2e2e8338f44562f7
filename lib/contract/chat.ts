import * as v from 'valibot';

import { REPLY_ERROR_REASONS } from './chat-failures';
import { createListSchema, createTextSchema, integerSchema, uuidSchema } from './formats';
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH } from './records';

/** A reply fails after this long without visible text, before its first chunk or between two. */
export const REPLY_TIMEOUT_MS = 30_000;
/** A reply also fails when it is still running this long after its request. */
export const REPLY_DEADLINE_MS = 300_000;
export const MAX_HISTORY_MESSAGE_COUNT = 100;

/** Limits in characters. `history` bounds the sum of the history's texts. */
const maxLengthsSchema = v.object({
  text: integerSchema,
  chartContext: integerSchema,
  history: integerSchema,
});
export type MaxLengths = v.InferOutput<typeof maxLengthsSchema>;
export const DEFAULT_MAX_LENGTHS: MaxLengths = { text: 2000, chartContext: 6000, history: 12_000 };

const label = v.pipe(createTextSchema(MAX_LABEL_LENGTH), v.nonEmpty());
const connectionShape = { provider: label, model: label };

export const chatStatusSchema = v.union([
  v.object({
    available: v.literal(true),
    ...connectionShape,
    maxLengths: maxLengthsSchema,
    /** Messages left under the tightest of the caller's daily limits on the server. */
    remainingCount: integerSchema,
  }),
  v.object({
    available: v.literal(false),
    reason: v.picklist(['no_provider', 'account_required']),
  }),
  v.object({
    available: v.literal(false),
    reason: v.literal('server_limit'),
    /** Seconds until every daily limit that the caller has reached is reset. */
    retryAfterSeconds: integerSchema,
    /** True for a guest when only the guests' limits are reached. */
    isOpenToAccounts: v.boolean(),
  }),
]);
export type ChatStatus = v.InferOutput<typeof chatStatusSchema>;
export type ChatConnection = Extract<ChatStatus, { available: true }>;

const historyMessageSchema = v.object({
  role: v.picklist(['user', 'assistant']),
  text: v.pipe(v.string(), v.nonEmpty()),
});
export type HistoryMessage = v.InferOutput<typeof historyMessageSchema>;

export const chatRequestSchema = v.object({
  conversationId: uuidSchema,
  text: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  /** The provider and model that the user reviewed. The server refuses any others. */
  ...connectionShape,
  chartContext: v.optional(v.string()),
  history: v.optional(createListSchema(historyMessageSchema, MAX_HISTORY_MESSAGE_COUNT)),
});
export type ChatRequest = v.InferOutput<typeof chatRequestSchema>;

/** The server-sent events of `POST /chat/stream`: start, any number of text, then done or error. */
export const chatEventSchema = v.variant('event', [
  v.object({ event: v.literal('start'), data: v.object(connectionShape) }),
  v.object({ event: v.literal('text'), data: v.object({ text: v.string() }) }),
  v.object({ event: v.literal('done'), data: v.object({ truncated: v.boolean() }) }),
  v.object({
    event: v.literal('error'),
    data: v.object({ reason: v.picklist(REPLY_ERROR_REASONS) }),
  }),
]);
export type ChatEvent = v.InferOutput<typeof chatEventSchema>;

export const replyReportSchema = v.object({
  text: v.pipe(createTextSchema(MAX_TEXT_LENGTH), v.nonEmpty()),
  ...connectionShape,
});
export type ReplyReport = v.InferOutput<typeof replyReportSchema>;

export interface ReplyStreamOptions {
  /** Aborting closes the connection and rejects the pending call. */
  signal: AbortSignal;
  onText: (text: string) => void;
}

export interface ReplyResult {
  /** True when the provider ended the reply at its output limit. */
  truncated: boolean;
}
