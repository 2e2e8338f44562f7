import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS, type ErrorReply } from '@/lib/contract/errors';

import { isDatabaseOutage } from '../db/outage';
import { ApiError } from './api-error';

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('body_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }

  request.log.error({ err: error }, 'Request failed');
  return isDatabaseOutage(error)
    ? new ApiError('unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = convertToApiError(error, request);
  if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
  if (code === 'unauthorized') reply.header('WWW-Authenticate', 'Bearer');
  reply.code(ERROR_STATUS[code]).send({ code, message, retryAfterSeconds } satisfies ErrorReply);
}

export function handleNotFound(): never {
  throw new ApiError('not_found', 'No route matches this method and path');
}
