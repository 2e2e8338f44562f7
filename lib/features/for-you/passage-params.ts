import * as v from 'valibot';

import { dateSchema } from '@/lib/contract/formats';
import { LIFETIME_YEARS } from '@/lib/domain/astrology';
import { createFixedOffsetClock, getLocalNoon } from '@/lib/domain/time/local-clock';
import { MAX_SUPPORTED_YEAR, MIN_SUPPORTED_YEAR } from '@/lib/domain/time/supported-dates';

/** The middle of a stay can precede the first supported birth, or follow the last lifetime. */
const MARGIN_YEARS = 3;
const MIN_INSTANT = new Date(Date.UTC(MIN_SUPPORTED_YEAR - MARGIN_YEARS));
const MAX_INSTANT = new Date(Date.UTC(MAX_SUPPORTED_YEAR + LIFETIME_YEARS + MARGIN_YEARS));

/** The parameters of a path from `buildFactorPath`, with `date` parsed as noon UTC. */
export const passageParamsSchema = v.object({
  id: v.string(),
  profile: v.string(),
  date: v.optional(
    v.pipe(
      dateSchema,
      v.transform((date) => getLocalNoon(date, createFixedOffsetClock(0))),
      v.minValue(MIN_INSTANT),
      v.maxValue(MAX_INSTANT),
    ),
  ),
});
