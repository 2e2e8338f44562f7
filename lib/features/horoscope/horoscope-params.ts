import * as v from 'valibot';

import { getPeriodDates, READING_PERIODS } from '@/lib/domain/readings/period-span';
import { readingKeySchema, type ReadingKey } from '@/lib/domain/readings/reading-request';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';

export const HOROSCOPE_SECTIONS = [...READING_PERIODS, 'for-you'] as const;

export const horoscopeParamsSchema = v.partial(
  v.object({
    sign: v.pipe(v.string(), v.nonEmpty(), v.toNumber(), readingKeySchema.entries.sign),
    period: v.picklist(HOROSCOPE_SECTIONS),
    date: readingKeySchema.entries.date,
  }),
);
export type HoroscopeParams = v.InferOutput<typeof horoscopeParamsSchema>;

/** The path is the same for every date in one period, so that a reading is saved only once. */
export function buildReadingPath({ sign, period, date }: ReadingKey): string {
  const firstDate = clampToSupportedDate(getPeriodDates(period, date).firstDate);
  return `/horoscope?sign=${sign}&period=${period}&date=${firstDate}`;
}
