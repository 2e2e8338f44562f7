import { UTCDateMini } from '@date-fns/utc/date/mini';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { z } from 'zod';

export const READING_PERIODS = ['day', 'week', 'month'] as const;
export type ReadingPeriod = (typeof READING_PERIODS)[number];

export const MIN_READING_DATE = '1800-01-01';
const MAX_READING_DATE = '2100-12-31';

function isSupportedDate(date: string): boolean {
  return date >= MIN_READING_DATE && date <= MAX_READING_DATE;
}

export const readingRequestSchema = z.object({
  sign: z.int().min(0).max(11),
  period: z.enum(READING_PERIODS),
  date: z.iso
    .date()
    .refine(isSupportedDate, `date must be from ${MIN_READING_DATE} to ${MAX_READING_DATE}`),
});
export type ReadingRequest = z.infer<typeof readingRequestSchema>;

export interface PeriodSpan {
  start: Date;
  midpoint: Date;
  /** The last millisecond of the period. */
  end: Date;
  /** `YYYY-MM-DD` of the day or of the week's Monday, or `YYYY-MM` of the month. */
  dateKey: string;
}

const PERIOD_RULES = {
  day: { getStart: startOfDay, getEnd: endOfDay, keyPattern: 'yyyy-MM-dd' },
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek, keyPattern: 'yyyy-MM-dd' },
  month: { getStart: startOfMonth, getEnd: endOfMonth, keyPattern: 'yyyy-MM' },
};

/** The period that contains `date`. It is bounded in UTC, so every device reads the same sky. */
export function getPeriodSpan(period: ReadingPeriod, date: string): PeriodSpan {
  const { getStart, getEnd, keyPattern } = PERIOD_RULES[period];
  const start: Date = getStart(new UTCDateMini(date));
  const end: Date = getEnd(start);
  const midpoint = new Date(Math.ceil((start.getTime() + end.getTime()) / 2));
  return { start, midpoint, end, dateKey: lightFormat(start, keyPattern) };
}

/** A date in the period before or after that of `date`, or null outside the supported range. */
export function getAdjacentDate(
  { period, date }: Omit<ReadingRequest, 'sign'>,
  direction: 'previous' | 'next',
): string | null {
  const { start, end } = getPeriodSpan(period, date);
  const timeMs = direction === 'previous' ? start.getTime() - 1 : end.getTime() + 1;
  const adjacentDate = lightFormat(new UTCDateMini(timeMs), 'yyyy-MM-dd');
  return isSupportedDate(adjacentDate) ? adjacentDate : null;
}
