import themes from '@/content/en/horoscope/week-themes.json';

import { listContextFactors, selectContextPassage } from './context-passages';
import type { PassageSelection, PeriodTheme } from './editorial-reading';
import type { PeriodSpan } from './reading-request';
import { selectInRotation } from './rotation';
import { findMidpointPlacement, isSignChangeOf, listRankedEvents } from './sky-factors';

/** These bodies stay in a house for weeks, so they lead in turn and consecutive weeks differ. */
const BODY_ROTATION = [
  { leadBody: 'sun', backgroundBody: 'mercury' },
  { leadBody: 'mercury', backgroundBody: 'mars' },
  { leadBody: 'mars', backgroundBody: 'venus' },
  { leadBody: 'venus', backgroundBody: 'sun' },
] as const;

const THEMES: Record<keyof typeof themes, Record<number, PeriodTheme[]>> = themes;

export function selectWeekPassages(
  sign: number,
  span: PeriodSpan,
  weekIndex: number,
): PassageSelection {
  const { leadBody, backgroundBody } = selectInRotation(BODY_ROTATION, weekIndex);
  const lead = findMidpointPlacement(leadBody, sign, span);
  const cycleIndex = Math.floor(weekIndex / BODY_ROTATION.length);
  const theme = selectInRotation(THEMES[leadBody][lead.house], cycleIndex);
  const contextFactors = listContextFactors(
    findMidpointPlacement(backgroundBody, sign, span),
    listRankedEvents(sign, span).find((event) => !isSignChangeOf(leadBody, event)),
  );
  return {
    paragraphs: [
      [theme.opening, theme.closing],
      contextFactors.map((factor) => selectContextPassage(factor, 'week', cycleIndex)),
    ],
    intention: theme.intention,
    prompt: theme.prompt,
    colorRuler: leadBody,
    factors: [lead, ...contextFactors],
  };
}
