import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs a request's route, status and duration in one line, where Fastify writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'Reply failed');
    else reply.log.info(fields, 'Request completed');
  }
}
