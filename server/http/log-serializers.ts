import type { FastifyRequest } from 'fastify';

type LoggedError = { type: string; message: string; stack: string };

/** Messages are replaced by codes: database and SMTP errors quote parameters and addresses. */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  const cause = error.cause as NodeJS.ErrnoException | undefined;
  return {
    type: error.constructor.name,
    message: error.code ?? cause?.code ?? '',
    stack: error.stack?.replace(error.message, '') ?? '',
  };
}

/** The route pattern stands in for the URL, whose query string can be a birthplace. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
