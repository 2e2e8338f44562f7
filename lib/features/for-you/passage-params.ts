import { z } from 'zod';

import { LIFETIME_YEARS } from '@/lib/domain/astrology';
import { createFixedOffsetClock, getLocalNoon } from '@/lib/domain/time/local-clock';
import { MAX_SUPPORTED_YEAR, MIN_SUPPORTED_YEAR } from '@/lib/domain/time/supported-dates';

/** The middle of a stay can precede the first supported birth, or follow the last lifetime. */
const MARGIN_YEARS = 3;
const MIN_INSTANT = new Date(Date.UTC(MIN_SUPPORTED_YEAR - MARGIN_YEARS));
const MAX_INSTANT = new Date(Date.UTC(MAX_SUPPORTED_YEAR + LIFETIME_YEARS + MARGIN_YEARS));

/** The parameters of a path from `buildFactorPath`, with `date` parsed as noon UTC. */
export const passageParamsSchema = z.object({
  id: z.string(),
  profile: z.string(),
  date: z.iso
    .date()
    .transform((date) => getLocalNoon(date, createFixedOffsetClock(0)))
    .pipe(z.date().min(MIN_INSTANT).max(MAX_INSTANT))
    .optional(),
});
