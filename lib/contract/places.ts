import { z } from 'zod';

import { profileSchema } from './records';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;
export const MAX_PLACE_RESULTS = 10;

/** A query shorter than MIN_PLACE_QUERY_LENGTH is valid and matches nothing. */
export const placeQuerySchema = z.object({ q: z.string().max(MAX_PLACE_QUERY_LENGTH) });

export const placeSchema = profileSchema
  .pick({ latitude: true, longitude: true, timeZoneId: true })
  .extend({ label: profileSchema.shape.placeLabel });
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.array(placeSchema).max(MAX_PLACE_RESULTS);
