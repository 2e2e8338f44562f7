import { SIGN_IDS } from '@/lib/domain/astrology';

import { selectDayPassages } from './day-passages';
import type { EditorialReading } from './editorial-reading';
import type { HoroscopeContent } from './horoscope-content';
import { selectMonthPassages } from './month-passages';
import { createReadingContext, type ReadingRequest } from './reading-request';
import { selectInRotation } from './rotation';
import { selectWeekPassages } from './week-passages';

const PASSAGE_SELECTORS = {
  day: selectDayPassages,
  week: selectWeekPassages,
  month: selectMonthPassages,
};

/**
 * The reading for the local day, Monday-based week or month that contains `request.date`
 * (`YYYY-MM-DD`, 1800 to 2100). Throws a RangeError for an invalid request.
 */
export function composeReading(
  request: ReadingRequest,
  content: HoroscopeContent,
): EditorialReading {
  const context = createReadingContext(request);
  const { sign, period, span, periodIndex } = context;
  const { theme, paragraphs, colorRuler } = PASSAGE_SELECTORS[period](context, content);
  const color = selectInRotation(content.colors[colorRuler], periodIndex + sign);
  const passages = paragraphs.flat();
  return {
    id: `${SIGN_IDS[sign]}-${period}-${span.dateKey}`,
    sign,
    period,
    dateKey: span.dateKey,
    headline: theme.headline,
    text: paragraphs.map((paragraph) => paragraph.map(({ text }) => text).join(' ')).join('\n\n'),
    passages,
    factors: passages.map(({ factor }) => factor),
    luckyIntention: theme.intention,
    luckyColor: color.name,
    luckyColorHex: color.hex,
    colorRuler,
    prompt: theme.prompt,
  };
}
