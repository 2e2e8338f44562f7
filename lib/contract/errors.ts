import * as v from 'valibot';

import { integerSchema } from './formats';

/** HTTP status of each error code. Clients branch on the code, so a code never changes meaning. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  attempt_expired: 400,
  common_password: 400,
  text_too_long: 400,
  // 401 signs the user out, so it is reserved for a missing, expired or revoked token.
  unauthorized: 401,
  invalid_credentials: 403,
  not_found: 404,
  provider_changed: 409,
  body_too_large: 413,
  rate_limited: 429,
  chat_limit: 429,
  internal_error: 500,
  mail_not_configured: 501,
  provider_not_configured: 501,
  mail_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** For developers. The app shows its own text for each code. */
  message: v.string(),
  retryAfterSeconds: v.optional(integerSchema),
});
export type ErrorReply = v.InferOutput<typeof errorReplySchema>;
