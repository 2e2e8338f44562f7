import { fastifySwagger } from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { errorReplySchema } from '@/lib/contract/errors';

import { version } from '../package.json';

export const BEARER_SECURITY = [{ bearerToken: [] }];
export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

declare module 'fastify' {
  interface FastifySchema {
    /** Overrides for the description of a route whose handler validates or serialises by itself. */
    documentation?: { body?: z.ZodType; response?: Record<number, z.ZodType> };
  }
}

function completeSchema({ documentation, ...routeSchema }: FastifySchema = {}): FastifySchema {
  const schema = { ...routeSchema, ...documentation };
  return { ...schema, response: { ...(schema.response as object), default: errorReplySchema } };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Taravali API', version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => jsonSchemaTransform({ ...route, schema: completeSchema(route.schema) }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
