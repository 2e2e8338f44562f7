import { getHouse, getNakshatraRuler, NAKSHATRA_IDS } from '@/lib/domain/astrology';
import { getLocalNoon } from '@/lib/domain/time/local-clock';

import type { PassageSelection, ReadingPassage } from './editorial-reading';
import type { HoroscopeContent } from './horoscope-content';
import { computeDailyMoon } from './lunar-phase';
import type { ReadingContext } from './reading-request';
import { selectInRotation } from './rotation';
import { computePosition } from './sky-factors';

/**
 * Every list rotates with `periodIndex`, and the lists' lengths are what prevents repetition.
 * Read "Why readings do not repeat" in docs/horoscopes.md before changing a length.
 */
export function selectDayPassages(
  { sign, date, clock, options, periodIndex }: ReadingContext,
  { dayOpenings, dayNakshatras, dayClosings }: HoroscopeContent,
): PassageSelection {
  const moon = computePosition('moon', getLocalNoon(date, clock), options);
  const house = getHouse(moon.sign, sign);
  const { phase } = computeDailyMoon(date, clock);
  const theme = selectInRotation(dayOpenings[house], periodIndex);
  const passages: ReadingPassage[] = [
    { text: theme.text, factor: { kind: 'placement', body: 'moon', sign: moon.sign, house } },
    {
      text: selectInRotation(dayNakshatras[NAKSHATRA_IDS[moon.nakshatra]], periodIndex),
      factor: { kind: 'nakshatra', body: 'moon', nakshatra: moon.nakshatra },
    },
    {
      text: selectInRotation(dayClosings[house][phase], periodIndex),
      factor: { kind: 'phase', body: 'moon', phase },
    },
  ];
  return {
    theme,
    paragraphs: passages.map((passage) => [passage]),
    colorRuler: getNakshatraRuler(moon.nakshatra),
  };
}
