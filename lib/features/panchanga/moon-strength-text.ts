import {
  mapUncertain,
  resolvePlacement,
  type Almanac,
  type ChartWindow,
  type Uncertain,
  findSignStay,
} from '@/lib/domain/astrology';
import {
  getChandrabala,
  getTarabala,
  type MoonStrength,
} from '@/lib/domain/calendar/moon-strength';
import type { Locale } from '@/lib/platform/i18n/locale';

interface StrengthPeriod {
  text: Uncertain<string>;
  /** The last period's `end` is at or after the end of the almanac. */
  end: Date;
}

/** A period for each nakshatra and each sign that the Moon occupies during the almanac's day. */
export function listStrengthPeriods(
  almanac: Almanac,
  chartWindow: ChartWindow,
  birthSign: Uncertain<number>,
  { t, names }: Locale,
): Record<'tarabala' | 'chandrabala', StrengthPeriod[]> {
  const taraNames = t('panchanga:strength.taras', { returnObjects: true });
  const birthNakshatra = resolvePlacement(chartWindow, 'moon').nakshatra;
  const { exit } = findSignStay('moon', almanac.start, chartWindow.options);
  const signs = [{ index: exit.from, end: exit.instant }];
  if (exit.instant < almanac.end) signs.push({ index: exit.to, end: almanac.end });

  function describeStrength(
    { count, favorability }: MoonStrength,
    getName: (count: number) => string,
  ): string {
    return t(`panchanga:strength.${favorability}`, { name: getName(count) });
  }

  return {
    tarabala: almanac.nakshatras.map(({ index, end }) => ({
      end,
      text: mapUncertain(birthNakshatra, (nakshatra) =>
        describeStrength(getTarabala(nakshatra, index), (tara) => taraNames[tara - 1]),
      ),
    })),
    chandrabala: signs.map(({ index, end }) => ({
      end,
      text: mapUncertain(birthSign, (sign) =>
        describeStrength(getChandrabala(sign, index), names.getHouseName),
      ),
    })),
  };
}
