import themes from '@/content/en/horoscope/month-themes.json';
import { getHouse, SIGN_RULERS } from '@/lib/astrology';

import { insertEventDate, listContextFactors, selectContextPassage } from './context-passages';
import type { PassageSelection, PeriodTheme } from './editorial-reading';
import type { PeriodSpan } from './reading-request';
import { selectInRotation } from './rotation';
import {
  computePositionsByBody,
  findMidpointPlacement,
  listRankedEvents,
  SLOW_BODIES,
} from './sky-factors';

/** Keyed by the Sun's house on the first day of the month. */
const THEMES: Record<number, PeriodTheme[]> = themes;

export function selectMonthPassages(
  sign: number,
  span: PeriodSpan,
  monthIndex: number,
): PassageSelection {
  const { sun } = computePositionsByBody(span.start);
  const house = getHouse(sun.sign, sign);
  const theme = selectInRotation(THEMES[house], span.start.getUTCFullYear());
  const events = listRankedEvents(sign, span);
  // From 1800 to 2100 the Sun changes sign exactly once in each calendar month, near its middle.
  const [sunIngress] = events.filter(({ body }) => body === 'sun');
  const contextFactors = listContextFactors(
    findMidpointPlacement(selectInRotation(SLOW_BODIES, monthIndex), sign, span),
    events.find(({ body }) => body !== 'sun'),
  );
  return {
    paragraphs: [
      [insertEventDate(theme.opening, sunIngress.instant, 'month'), theme.closing],
      contextFactors.map((factor) => selectContextPassage(factor, 'month', monthIndex)),
    ],
    intention: theme.intention,
    prompt: theme.prompt,
    colorRuler: SIGN_RULERS[sunIngress.sign],
    factors: [
      { kind: 'placement', body: 'sun', sign: sun.sign, house },
      sunIngress,
      ...contextFactors,
    ],
  };
}
