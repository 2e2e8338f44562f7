import { z } from 'zod';

import { profileSchema } from './records';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;
export const MAX_PLACE_RESULTS = 10;
const MAX_REGION_CODE_LENGTH = 16;

export const placeQuerySchema = z.object({
  /** A query shorter than MIN_PLACE_QUERY_LENGTH is valid and matches nothing. */
  q: z.string().max(MAX_PLACE_QUERY_LENGTH),
  /** The device's ISO 3166 country code, whose places rank higher. Other values have no effect. */
  region: z.string().max(MAX_REGION_CODE_LENGTH).optional(),
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const placeSchema = profileSchema
  .pick({ latitude: true, longitude: true, timeZoneId: true, isPositionApproximate: true })
  .extend({
    label: profileSchema.shape.placeLabel,
    /** Set for an approximate position, so that the user can check it. */
    nearestTown: z.object({ name: z.string(), distanceKm: z.number() }).nullish(),
    /** True if the place's name or region differs from the query. */
    isGuess: z.boolean().optional(),
  });
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.array(placeSchema).max(MAX_PLACE_RESULTS);
