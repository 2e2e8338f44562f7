import * as v from 'valibot';

import type { Api, ServerContext } from './context';
import { requirePlacesLoaded } from './places/place-store';

const healthSchema = v.object({ status: v.literal('ok') });

export function registerHealthRoute(app: Api, { db }: ServerContext): void {
  app.get(
    '/health',
    { schema: { summary: 'Check that the server is ready', response: { 200: healthSchema } } },
    async () => {
      await requirePlacesLoaded(db);
      return { status: 'ok' as const };
    },
  );
}
