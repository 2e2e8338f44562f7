import { secondsInHour } from 'date-fns/constants';
import * as v from 'valibot';

import { createIntegerSchema, dateSchema } from '@/lib/contract/formats';
import {
  DEFAULT_CALCULATION_OPTIONS,
  type CalculationOptions,
} from '@/lib/domain/astrology/calculation-options';
import { assertInRange } from '@/lib/domain/astrology/input-ranges';
import { createFixedOffsetClock, type LocalClock } from '@/lib/domain/time/local-clock';
import {
  FIRST_SUPPORTED_DATE,
  isSupportedDate,
  LAST_SUPPORTED_DATE,
} from '@/lib/domain/time/supported-dates';

import { getPeriodSpan, READING_PERIODS, type PeriodSpan } from './period-span';
import { getPeriodIndex } from './rotation';

/** The largest offset on record is Manila's −15:56, before 1845. */
const MAX_OFFSET_SECONDS = 16 * secondsInHour;

export const readingKeySchema = v.object({
  sign: createIntegerSchema(0, 11),
  period: v.picklist(READING_PERIODS),
  date: v.pipe(
    dateSchema,
    v.check(isSupportedDate, `date must be from ${FIRST_SUPPORTED_DATE} to ${LAST_SUPPORTED_DATE}`),
  ),
});

/** `date` is any local date within the period. */
export type ReadingKey = v.InferOutput<typeof readingKeySchema>;

/** Local time is a fixed offset east of UTC, or a `clock` whose offset can change in the period. */
export type ReadingRequest = ReadingKey & { options?: CalculationOptions } & (
    { utcOffsetSeconds: number } | { clock: LocalClock }
  );

/** A validated request, with its defaults and derived values. */
export interface ReadingContext extends ReadingKey {
  clock: LocalClock;
  options: CalculationOptions;
  span: PeriodSpan;
  periodIndex: number;
}

function getRequestClock(request: ReadingRequest): LocalClock {
  if ('clock' in request) return request.clock;
  const { utcOffsetSeconds } = request;
  assertInRange('utcOffsetSeconds', utcOffsetSeconds, -MAX_OFFSET_SECONDS, MAX_OFFSET_SECONDS);
  return createFixedOffsetClock(utcOffsetSeconds);
}

/** Throws a RangeError for an invalid request. */
export function createReadingContext(request: ReadingRequest): ReadingContext {
  const { success, output: key, issues } = v.safeParse(readingKeySchema, request);
  if (!success) {
    throw new RangeError(`Invalid request ${JSON.stringify(request)}\n${v.summarize(issues)}`);
  }
  const clock = getRequestClock(request);
  const span = getPeriodSpan(key.period, key.date, clock);
  return {
    ...key,
    clock,
    options: request.options ?? DEFAULT_CALCULATION_OPTIONS,
    span,
    periodIndex: getPeriodIndex(key.period, new Date(span.firstDate)),
  };
}
