import * as v from 'valibot';

import { createListSchema, createTextSchema } from './formats';
import { profileSchema } from './records';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;
export const MAX_PLACE_RESULTS = 10;
const MAX_REGION_CODE_LENGTH = 16;

export const placeQuerySchema = v.object({
  /** A query shorter than MIN_PLACE_QUERY_LENGTH is valid and matches nothing. */
  q: createTextSchema(MAX_PLACE_QUERY_LENGTH),
  /** The device's ISO 3166 country code, whose places rank higher. Other values have no effect. */
  region: v.optional(createTextSchema(MAX_REGION_CODE_LENGTH)),
});
export type PlaceQuery = v.InferOutput<typeof placeQuerySchema>;

export const placeSchema = v.object({
  ...v.pick(profileSchema, ['latitude', 'longitude', 'timeZoneId', 'isPositionApproximate'])
    .entries,
  label: profileSchema.entries.placeLabel,
  /** Set for an approximate position, so that the user can check it. */
  nearestTown: v.nullish(
    v.object({ name: v.string(), distanceKm: v.pipe(v.number(), v.finite()) }),
  ),
  /** True if the place's name or region differs from the query. */
  isGuess: v.optional(v.boolean()),
});
export type Place = v.InferOutput<typeof placeSchema>;

export const placeListSchema = createListSchema(placeSchema, MAX_PLACE_RESULTS);
