import { z } from 'zod';

import {
  getPeriodSpan,
  MIN_READING_DATE,
  readingRequestSchema,
  type ReadingRequest,
} from '@/lib/domain/readings/reading-request';

const requestFields = readingRequestSchema.shape;

export const horoscopeParamsSchema = z.object({
  sign: z.string().min(1).transform(Number).pipe(requestFields.sign).optional(),
  period: requestFields.period.default('day'),
  date: requestFields.date.optional(),
});
export type HoroscopeParams = z.infer<typeof horoscopeParamsSchema>;

/** The path is the same for every date in one period, so that a reading is saved only once. */
export function buildReadingPath({ sign, period, date }: ReadingRequest): string {
  const startDate = getPeriodSpan(period, date).start.toISOString().slice(0, 10);
  const supportedDate = startDate < MIN_READING_DATE ? MIN_READING_DATE : startDate;
  return `/horoscope?sign=${sign}&period=${period}&date=${supportedDate}`;
}
