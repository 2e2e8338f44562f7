import { z } from 'zod';

import { REPLY_ERROR_REASONS } from './chat-failures';
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH } from './records';

/** A reply fails after this long without visible text, before its first chunk or between two. */
export const REPLY_TIMEOUT_MS = 30_000;
/** A reply also fails when it is still running this long after its request. */
export const REPLY_DEADLINE_MS = 300_000;
export const MAX_HISTORY_MESSAGE_COUNT = 100;

/** Limits in characters. `history` bounds the sum of the history's texts. */
const maxLengthsSchema = z.object({ text: z.int(), chartContext: z.int(), history: z.int() });
export type MaxLengths = z.infer<typeof maxLengthsSchema>;
export const DEFAULT_MAX_LENGTHS: MaxLengths = { text: 2000, chartContext: 6000, history: 12_000 };

const label = z.string().min(1).max(MAX_LABEL_LENGTH);
const connectionShape = { provider: label, model: label };

export const chatStatusSchema = z.union([
  z.object({
    available: z.literal(true),
    ...connectionShape,
    maxLengths: maxLengthsSchema,
    /** Messages left under the tightest of the caller's daily limits on the server. */
    remainingCount: z.int(),
  }),
  z.object({ available: z.literal(false), reason: z.enum(['no_provider', 'account_required']) }),
  z.object({
    available: z.literal(false),
    reason: z.literal('server_limit'),
    /** Seconds until every daily limit that the caller has reached is reset. */
    retryAfterSeconds: z.int(),
    /** True for a guest when only the guests' limits are reached. */
    isOpenToAccounts: z.boolean(),
  }),
]);
export type ChatStatus = z.infer<typeof chatStatusSchema>;
export type ChatConnection = Extract<ChatStatus, { available: true }>;

const historyMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1),
});
export type HistoryMessage = z.infer<typeof historyMessageSchema>;

export const chatRequestSchema = z.object({
  conversationId: z.uuid(),
  text: z.string().trim().min(1),
  /** The provider and model that the user reviewed. The server refuses any others. */
  ...connectionShape,
  chartContext: z.string().optional(),
  history: z.array(historyMessageSchema).max(MAX_HISTORY_MESSAGE_COUNT).optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** The server-sent events of `POST /chat/stream`: start, any number of text, then done or error. */
export const chatEventSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('start'), data: z.object(connectionShape) }),
  z.object({ event: z.literal('text'), data: z.object({ text: z.string() }) }),
  z.object({ event: z.literal('done'), data: z.object({ truncated: z.boolean() }) }),
  z.object({ event: z.literal('error'), data: z.object({ reason: z.enum(REPLY_ERROR_REASONS) }) }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;

export const replyReportSchema = z.object({
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  ...connectionShape,
});
export type ReplyReport = z.infer<typeof replyReportSchema>;

export interface ReplyStreamOptions {
  /** Aborting closes the connection and rejects the pending call. */
  signal: AbortSignal;
  onText: (text: string) => void;
}

export interface ReplyResult {
  /** True when the provider ended the reply at its output limit. */
  truncated: boolean;
}
