import closings from '@/content/en/horoscope/day-closings.json';
import nakshatraPassages from '@/content/en/horoscope/day-nakshatras.json';
import openings from '@/content/en/horoscope/day-openings.json';
import { getHouse, getNakshatraRuler, NAKSHATRA_IDS } from '@/lib/domain/astrology';

import type { PassageSelection } from './editorial-reading';
import { classifyLunarPhase, type LunarPhase } from './lunar-phase';
import type { PeriodSpan } from './reading-request';
import { selectInRotation } from './rotation';
import { computePositionsByBody } from './sky-factors';

const OPENINGS: Record<number, { text: string; intention: string; prompt: string }[]> = openings;
const CLOSINGS: Record<number, Record<LunarPhase, string[]>> = closings;

/**
 * Every list rotates with `dayIndex`, and the lists' lengths are what prevents repetition.
 * Read "Why readings do not repeat" in docs/horoscopes.md before changing a length.
 */
export function selectDayPassages(
  sign: number,
  span: PeriodSpan,
  dayIndex: number,
): PassageSelection {
  const { sun, moon } = computePositionsByBody(span.midpoint);
  const house = getHouse(moon.sign, sign);
  const phase = classifyLunarPhase(moon.longitude, sun.longitude);
  const { text, intention, prompt } = selectInRotation(OPENINGS[house], dayIndex);
  return {
    paragraphs: [
      [text],
      [
        selectInRotation(nakshatraPassages[NAKSHATRA_IDS[moon.nakshatra]], dayIndex),
        selectInRotation(CLOSINGS[house][phase], dayIndex),
      ],
    ],
    intention,
    prompt,
    colorRuler: getNakshatraRuler(moon.nakshatra),
    factors: [
      { kind: 'placement', body: 'moon', sign: moon.sign, house },
      { kind: 'nakshatra', body: 'moon', nakshatra: moon.nakshatra },
      { kind: 'phase', body: 'moon', phase },
    ],
  };
}
