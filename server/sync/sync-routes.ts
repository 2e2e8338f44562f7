import * as v from 'valibot';

import { createListSchema } from '@/lib/contract/formats';
import { MAX_BATCH_SIZE } from '@/lib/contract/limits';
import {
  mutationSchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  SYNC_COLLECTIONS,
} from '@/lib/contract/sync';

import type { Api, ServerContext } from '../context';
import { BEARER_SECURITY } from '../http/openapi';
import { readPageJson } from './pull-records';
import { pushRecords } from './push-records';

const PULL_SCHEMA = {
  summary: 'Pull the changes after a cursor',
  security: BEARER_SECURITY,
  querystring: pullQuerySchema,
  documentation: { response: { 200: pullReplySchema } },
};

const PUSH_SCHEMA = {
  summary: 'Push a batch of changes',
  security: BEARER_SECURITY,
  body: pushRequestSchema,
  response: { 200: pushReplySchema },
  documentation: { body: v.object({ records: createListSchema(mutationSchema, MAX_BATCH_SIZE) }) },
};

export function registerSyncRoutes(app: Api, { pool, authenticator }: ServerContext): void {
  for (const collection of SYNC_COLLECTIONS) {
    app.get(`/${collection}`, { schema: PULL_SCHEMA }, async (request, reply) => {
      const user = await authenticator.requireUser(request);
      const pageJson = await readPageJson(pool, user, collection, request.query);
      return reply.type('application/json').send(pageJson);
    });

    app.put(`/${collection}`, { schema: PUSH_SCHEMA }, async (request) => {
      const user = await authenticator.requireUser(request);
      return { results: await pushRecords(pool, user, collection, request.body.records) };
    });
  }
}
