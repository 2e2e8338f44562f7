import { z } from 'zod';

import colors from '@/content/en/horoscope/colors.json';
import { SIGN_IDS } from '@/lib/domain/astrology';

import { selectDayPassages } from './day-passages';
import type { EditorialReading } from './editorial-reading';
import { selectMonthPassages } from './month-passages';
import { getPeriodSpan, readingRequestSchema, type ReadingRequest } from './reading-request';
import { getPeriodIndex, selectInRotation } from './rotation';
import { selectWeekPassages } from './week-passages';

const PASSAGE_SELECTORS = {
  day: selectDayPassages,
  week: selectWeekPassages,
  month: selectMonthPassages,
};

/**
 * The reading for the day, Monday-based week or month that contains `date` (`YYYY-MM-DD`, 1800 to
 * 2100). It depends on no clock, time zone or setting. Throws a RangeError for an invalid request.
 */
export function composeReading(request: ReadingRequest): EditorialReading {
  const { error } = readingRequestSchema.safeParse(request);
  if (error) {
    throw new RangeError(`Invalid request ${JSON.stringify(request)}\n${z.prettifyError(error)}`);
  }
  const { sign, period, date } = request;
  const span = getPeriodSpan(period, date);
  const periodIndex = getPeriodIndex(period, span.start);
  const selection = PASSAGE_SELECTORS[period](sign, span, periodIndex);
  const color = selectInRotation(colors[selection.colorRuler], periodIndex + sign);
  return {
    id: `${SIGN_IDS[sign]}-${period}-${span.dateKey}`,
    sign,
    period,
    dateKey: span.dateKey,
    text: selection.paragraphs.map((passages) => passages.join(' ')).join('\n\n'),
    luckyIntention: selection.intention,
    luckyColor: color.name,
    luckyColorHex: color.hex,
    colorRuler: selection.colorRuler,
    prompt: selection.prompt,
    factors: selection.factors,
  };
}
