import { PassThrough } from 'node:stream';

import type { FastifyReply } from 'fastify';
import * as v from 'valibot';

import {
  chatRequestSchema,
  chatStatusSchema,
  type ChatEvent,
  type ChatStatus,
} from '@/lib/contract/chat';

import type { Api, ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { buildPrompt } from './build-prompt';
import { identifySender } from './identify-sender';
import { relayReply } from './relay-reply';
import { assertRequestLengths, getMaxLengths } from './request-lengths';
import { createSpendingLimits } from './spending-limits';

const STATUS_ROUTE_SCHEMA = {
  summary: 'Report whether chat is available to the caller',
  response: { 200: chatStatusSchema },
};
const STREAM_ROUTE_SCHEMA = {
  summary: 'Stream a reply as server-sent events',
  body: chatRequestSchema,
  documentation: {
    response: {
      200: v.pipe(v.string(), v.description('text/event-stream: start, text, then done or error')),
    },
  },
};
const EVENT_STREAM_HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  // These two keep proxies from compressing or buffering the stream.
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

function formatEvent({ event, data }: ChatEvent): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** The request's own `close` event fires as soon as its body has been read, which is too early. */
function createDisconnectController(reply: FastifyReply): AbortController {
  const controller = new AbortController();
  if (reply.raw.destroyed) controller.abort();
  reply.raw.once('close', () => controller.abort());
  return controller;
}

export function registerStreamRoutes(app: Api, context: ServerContext): void {
  const { config, pool, chatProvider: provider } = context;
  const limits = createSpendingLimits(pool, config);
  const maxLengths = getMaxLengths(config);

  app.get('/chat/status', { schema: STATUS_ROUTE_SCHEMA }, async (request): Promise<ChatStatus> => {
    if (!provider) return { available: false, reason: 'no_provider' };
    const sender = await identifySender(request, context);
    const isGuest = sender.kind === 'guest';
    if (isGuest && !limits.allowsGuests) return { available: false, reason: 'account_required' };

    const { remainingCount, resetSeconds, isTotalExhausted } =
      await limits.getDailyAllowance(sender);
    if (remainingCount === 0) {
      return {
        available: false,
        reason: 'server_limit',
        retryAfterSeconds: resetSeconds,
        isOpenToAccounts: isGuest && !isTotalExhausted,
      };
    }
    const { name, model } = provider;
    return { available: true, provider: name, model, maxLengths, remainingCount };
  });

  app.post('/chat/stream', { schema: STREAM_ROUTE_SCHEMA }, async (request, reply) => {
    const { body, log } = request;
    if (!provider) throw new ApiError('provider_not_configured', 'No AI provider is configured');
    if (body.provider !== provider.name || body.model !== provider.model) {
      throw new ApiError('provider_changed', 'provider or model differs from GET /chat/status');
    }
    assertRequestLengths(body, maxLengths);
    await limits.countMessage(await identifySender(request, context));

    const stream = new PassThrough();
    void relayReply({
      provider,
      prompt: buildPrompt(body),
      controller: createDisconnectController(reply),
      config,
      sendEvent: (event) => stream.write(formatEvent(event)),
      log,
    }).then(() => stream.end());
    return reply.headers(EVENT_STREAM_HEADERS).send(stream);
  });
}
