import { placeListSchema, placeQuerySchema } from '@/lib/contract/places';

import type { Api, ServerContext } from '../context';
import { requirePlacesLoaded } from './place-store';
import { searchGazetteer } from './search-gazetteer';

const schema = {
  summary: 'Search for a town or village by name or PIN code',
  querystring: placeQuerySchema,
  response: { 200: placeListSchema },
};

export function registerPlaceRoutes(app: Api, { db, pool }: ServerContext): void {
  app.get('/places', { schema }, async (request) => {
    const places = await searchGazetteer(pool, request.query);
    if (places.length === 0) await requirePlacesLoaded(db);
    return places;
  });
}
