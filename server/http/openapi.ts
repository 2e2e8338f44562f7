import { fastifySwagger } from '@fastify/swagger';
import { toJsonSchema, type ConversionConfig } from '@valibot/to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as v from 'valibot';

import { errorReplySchema } from '@/lib/contract/errors';

import { version } from '../package.json';

export const BEARER_SECURITY = [{ bearerToken: [] }];
export const NO_CONTENT_RESPONSE = { 204: v.pipe(v.undefined(), v.description('No content')) };

declare module 'fastify' {
  interface FastifySchema {
    /** Overrides for the description of a route whose handler validates or serialises by itself. */
    documentation?: { body?: v.GenericSchema; response?: Record<number, v.GenericSchema> };
  }
}

const BODY_CONVERSION: ConversionConfig = {
  target: 'draft-2020-12',
  typeMode: 'input',
  // JSON Schema has no keyword for these, or `v.metadata` supplies it. Any other unknown action throws.
  ignoreActions: ['check', 'finite', 'min_code_points', 'to_lower_case', 'trim'],
};
/** OpenAPI gives a parameter the type of its parsed value. */
const QUERY_CONVERSION: ConversionConfig = { ...BODY_CONVERSION, typeMode: 'output' };
const RESPONSE_CONVERSION: ConversionConfig = {
  ...BODY_CONVERSION,
  overrideSchema: ({ valibotSchema: { type }, jsonSchema }) => {
    // @fastify/swagger describes a response of the type null as having no content.
    if (type === 'undefined') return { type: 'null' };
    return type === 'object' ? { ...jsonSchema, additionalProperties: false } : undefined;
  },
};

function convertSchema(schema: unknown, config: ConversionConfig): object | undefined {
  if (!schema) return undefined;
  const { $schema, ...jsonSchema } = toJsonSchema(schema as v.GenericSchema, config);
  return jsonSchema;
}

function describeRoute({ documentation, ...routeSchema }: FastifySchema = {}): FastifySchema {
  const { body, querystring, response, ...details } = { ...routeSchema, ...documentation };
  const responses = Object.entries({ ...(response as object), default: errorReplySchema }).map(
    ([status, schema]) => [status, convertSchema(schema, RESPONSE_CONVERSION)],
  );
  return {
    ...details,
    body: convertSchema(body, BODY_CONVERSION),
    querystring: convertSchema(querystring, QUERY_CONVERSION),
    response: Object.fromEntries(responses),
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Taravali API', version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, schema }) => ({ url, schema: describeRoute(schema) }),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
