import themes from '@/content/en/horoscope/month-themes.json';
import { SIGN_RULERS, type Body } from '@/lib/domain/astrology';

import { interpolateEvent, selectContextPassage } from './context-passages';
import type {
  EventFactor,
  PassageSelection,
  PeriodTheme,
  TransitFactor,
} from './editorial-reading';
import type { PeriodSpan } from './reading-request';
import { selectInRotation } from './rotation';
import { computePlacement, findSignChange, isStation, listRankedEvents } from './sky-factors';

/** Keyed by the Sun's house on the first day of the month. */
const THEMES: Record<number, PeriodTheme[]> = themes;

/** Jupiter's passages are worded as the turn from the month's events to the longer term. */
const SENTENCE_ORDER: Body[] = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'rahu'];

/** Jupiter, Saturn, and the first of: Rahu's change of sign, the rarest station, Rahu's house. */
function listContextFactors(
  sign: number,
  span: PeriodSpan,
  events: EventFactor[],
): TransitFactor[] {
  const factors = [
    findSignChange('jupiter', events) ?? computePlacement('jupiter', sign, span.midpoint),
    findSignChange('saturn', events) ?? computePlacement('saturn', sign, span.midpoint),
    findSignChange('rahu', events) ??
      events.find(isStation) ??
      computePlacement('rahu', sign, span.midpoint),
  ];
  return factors.sort(
    (left, right) => SENTENCE_ORDER.indexOf(left.body) - SENTENCE_ORDER.indexOf(right.body),
  );
}

export function selectMonthPassages(
  sign: number,
  span: PeriodSpan,
  monthIndex: number,
): PassageSelection {
  const sunPlacement = computePlacement('sun', sign, span.start);
  const theme = selectInRotation(THEMES[sunPlacement.house], span.start.getUTCFullYear());
  const events = listRankedEvents(sign, span);
  // From 1800 to 2100 the Sun changes sign exactly once in each calendar month, near its middle.
  const [sunIngress] = events.filter(({ body }) => body === 'sun');
  const contextFactors = listContextFactors(sign, span, events);
  return {
    paragraphs: [
      [interpolateEvent(theme.opening, sunIngress, 'month'), theme.closing],
      contextFactors.map((factor) => selectContextPassage(factor, 'month', monthIndex)),
    ],
    intention: theme.intention,
    prompt: theme.prompt,
    colorRuler: SIGN_RULERS[sunIngress.sign],
    factors: [sunPlacement, sunIngress, ...contextFactors],
  };
}
