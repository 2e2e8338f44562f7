import type { ErrorCode } from '@/lib/contract/errors';

/** A failure whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
