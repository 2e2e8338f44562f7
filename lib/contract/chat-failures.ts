/** Why a reply's stream ends with an `error` event. */
export const REPLY_ERROR_REASONS = [
  'provider_error',
  'provider_busy',
  'refused',
  'empty_reply',
  'timeout',
] as const;
export type ReplyErrorReason = (typeof REPLY_ERROR_REASONS)[number];

/** Why a question failed: a stream error, or a request that never reached the provider. */
export const CHAT_FAILURE_REASONS = [
  ...REPLY_ERROR_REASONS,
  'no_connection',
  'no_provider',
  'provider_changed',
  'server_limit',
  'rate_limited',
  'too_long',
  'server_error',
] as const;
export type ChatFailureReason = (typeof CHAT_FAILURE_REASONS)[number];
