import themes from '@/content/en/horoscope/week-themes.json';

import { selectContextPassage } from './context-passages';
import type { PassageSelection, PeriodTheme, TransitFactor } from './editorial-reading';
import type { PeriodSpan } from './reading-request';
import { selectInRotation } from './rotation';
import { computePlacement, findSignChange, isStation, listRankedEvents } from './sky-factors';

/** These bodies stay in a house for weeks, so they change roles and consecutive weeks differ. */
const BODY_ROTATION = [
  { leadBody: 'sun', secondBody: 'mercury', fallbackBody: 'venus' },
  { leadBody: 'mercury', secondBody: 'mars', fallbackBody: 'sun' },
  { leadBody: 'mars', secondBody: 'venus', fallbackBody: 'mercury' },
  { leadBody: 'venus', secondBody: 'sun', fallbackBody: 'mars' },
] as const;

const THEMES: Record<keyof typeof themes, Record<number, PeriodTheme[]>> = themes;

/** `secondBody`, and the rarest other event or else `fallbackBody`'s house, in order of date. */
function listContextFactors(
  sign: number,
  span: PeriodSpan,
  { leadBody, secondBody, fallbackBody }: (typeof BODY_ROTATION)[number],
): TransitFactor[] {
  const events = listRankedEvents(sign, span).filter(
    (event) => event.body !== leadBody || isStation(event),
  );
  const secondFactor =
    findSignChange(secondBody, events) ?? computePlacement(secondBody, sign, span.midpoint);
  const thirdFactor =
    events.find((event) => event !== secondFactor) ??
    computePlacement(fallbackBody, sign, span.midpoint);
  const getStartTime = (factor: TransitFactor): number =>
    (factor.kind === 'placement' ? span.start : factor.instant).getTime();
  return [secondFactor, thirdFactor].sort(
    (left, right) => getStartTime(left) - getStartTime(right),
  );
}

export function selectWeekPassages(
  sign: number,
  span: PeriodSpan,
  weekIndex: number,
): PassageSelection {
  const bodies = selectInRotation(BODY_ROTATION, weekIndex);
  const leadPlacement = computePlacement(bodies.leadBody, sign, span.midpoint);
  const cycleIndex = Math.floor(weekIndex / BODY_ROTATION.length);
  const theme = selectInRotation(THEMES[bodies.leadBody][leadPlacement.house], cycleIndex);
  const contextFactors = listContextFactors(sign, span, bodies);
  // A body's house is mentioned at most every second week, so its sentences rotate at that rate.
  const fortnightIndex = Math.floor(weekIndex / 2);
  return {
    paragraphs: [
      [theme.opening, theme.closing],
      contextFactors.map((factor) => selectContextPassage(factor, 'week', fortnightIndex)),
    ],
    intention: theme.intention,
    prompt: theme.prompt,
    colorRuler: bodies.leadBody,
    factors: [leadPlacement, ...contextFactors],
  };
}
