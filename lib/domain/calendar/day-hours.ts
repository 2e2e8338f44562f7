import { AVOIDED_EIGHTHS } from '@/lib/domain/astrology/day-almanac';
import { type Planet, PLANETS } from '@/lib/domain/astrology/zodiac';
import { getSpanParts, type TimeSpan } from '@/lib/domain/time/time-span';

import { getDaylight, getDayMuhurtas, getNight, getNightMuhurtas } from './day-parts';
import type { SunriseDay, PlaceCalendar } from './place-calendar';

export type DayHalf = 'day' | 'night';

export interface NamedHour extends TimeSpan {
  id: 'brahma' | 'abhijit' | keyof typeof AVOIDED_EIGHTHS;
  isFavorable: boolean;
}

export interface Choghadiya extends TimeSpan {
  id: (typeof CHOGHADIYAS)[number];
  isFavorable: boolean;
}

export interface Hora extends TimeSpan {
  lord: Planet;
}

const WEDNESDAY = 3;

/** The order of horas. Each choghadiya belongs to the planet at its own index. */
// prettier-ignore
const HORA_LORDS: readonly Planet[] = ['sun', 'venus', 'mercury', 'moon', 'saturn', 'jupiter', 'mars'];
const CHOGHADIYAS = ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'] as const;
const AVOIDED_CHOGHADIYAS: readonly Choghadiya['id'][] = ['udveg', 'kaal', 'rog'];

const HORA_COUNT = 12;
const CHOGHADIYA_COUNT = 8;

/** One forward by day and two back by night, modulo 7. */
const CHOGHADIYA_STEPS: Record<DayHalf, number> = { day: 1, night: 5 };

/** In time order. Brahma muhurta is the one before `day.from`, and Wednesday has no Abhijit. */
export function listNamedHours(day: SunriseDay, calendar: PlaceCalendar): NamedHour[] {
  const hours: NamedHour[] = [
    { id: 'brahma', isFavorable: true, ...getNightMuhurtas(calendar.getPreviousDay(day), 14) },
    { id: 'abhijit', isFavorable: true, ...getDayMuhurtas(day, 8) },
    ...(['rahuKaal', 'yamaganda', 'gulika'] as const).map((id) => ({
      id,
      isFavorable: false,
      ...getSpanParts(getDaylight(day), 8, AVOIDED_EIGHTHS[id][day.weekday]),
    })),
  ];
  return hours
    .filter(({ id }) => id !== 'abhijit' || day.weekday !== WEDNESDAY)
    .sort((left, right) => left.from.getTime() - right.from.getTime());
}

/** Equal parts of a half, each with its index in the cycle of seven that the weekday's lord starts. */
function divideHalf(
  day: SunriseDay,
  half: DayHalf,
  partCount: number,
  step: number,
): { cycleIndex: number; span: TimeSpan }[] {
  const span = half === 'day' ? getDaylight(day) : getNight(day);
  const firstIndex = HORA_LORDS.indexOf(PLANETS[day.weekday]) + (half === 'day' ? 0 : HORA_COUNT);
  return Array.from({ length: partCount }, (_, index) => ({
    cycleIndex: (firstIndex + index * step) % HORA_LORDS.length,
    span: getSpanParts(span, partCount, index + 1),
  }));
}

export function listHoras(day: SunriseDay, half: DayHalf): Hora[] {
  return divideHalf(day, half, HORA_COUNT, 1).map(({ cycleIndex, span }) => ({
    ...span,
    lord: HORA_LORDS[cycleIndex],
  }));
}

export function listChoghadiyas(day: SunriseDay, half: DayHalf): Choghadiya[] {
  return divideHalf(day, half, CHOGHADIYA_COUNT, CHOGHADIYA_STEPS[half]).map(
    ({ cycleIndex, span }) => {
      const id = CHOGHADIYAS[cycleIndex];
      return { ...span, id, isFavorable: !AVOIDED_CHOGHADIYAS.includes(id) };
    },
  );
}
