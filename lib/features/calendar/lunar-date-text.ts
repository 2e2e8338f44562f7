import type { MonthReckoning } from '@/lib/domain/calendar/customs';
import {
  getMonthIndex,
  type NamedLunarDate,
  type LunarMonth,
} from '@/lib/domain/calendar/lunar-months';
import { TITHIS_PER_PAKSHA } from '@/lib/domain/calendar/sky-spans';
import { getAlmanacNames } from '@/lib/features/panchanga/almanac-names';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import type { Locale } from '@/lib/platform/i18n/locale';

// In this file `tithi` runs from 1 to 30.

export function getPaksha(tithi: number): 'waxing' | 'waning' {
  return tithi <= TITHIS_PER_PAKSHA ? 'waxing' : 'waning';
}

export function getNumberInPaksha(tithi: number): number {
  return ((tithi - 1) % TITHIS_PER_PAKSHA) + 1;
}

/** For example "Krishna Ashtami". */
export function getTithiName(tithi: number, locale: Locale): string {
  return getLimbName('tithi', tithi - 1, locale);
}

/** For example "Ashtami". */
export function getTithiNameInPaksha(tithi: number, locale: Locale): string {
  const number = getNumberInPaksha(tithi);
  return number === TITHIS_PER_PAKSHA
    ? getTithiName(tithi, locale)
    : getAlmanacNames(locale).tithis[number - 1];
}

/** For example "K8". */
export function abbreviateTithi(tithi: number, { t }: Locale): string {
  return t(`calendar:grid.${getPaksha(tithi)}`, { number: getNumberInPaksha(tithi) });
}

/** For example "Adhika Jyeshtha", or "Pausha–Magha" when Magha is kshaya. */
export function getLunarMonthName(
  lunarDate: NamedLunarDate,
  reckoning: MonthReckoning,
  locale: Locale,
): string {
  const { t } = locale;
  const names = getAlmanacNames(locale).months;
  const index = getMonthIndex(lunarDate, reckoning);
  const month = names[index];
  if (lunarDate.month.isAdhika) return t('calendar:month.adhika', { month });
  if (lunarDate.month.kshayaIndex === null) return month;
  return t('calendar:month.joined', { month, nextMonth: names[(index + 1) % names.length] });
}

/** For example "Bhadrapada Krishna Ashtami". */
export function describeLunarDate(
  lunarDate: NamedLunarDate,
  reckoning: MonthReckoning,
  locale: Locale,
): string {
  return locale.t('calendar:month.date', {
    month: getLunarMonthName(lunarDate, reckoning, locale),
    tithi: getTithiName(lunarDate.tithi, locale),
  });
}

/** For example "Amanta · Vikram 2083 · Shaka 1948". */
export function describeReckoningAndYears(
  { vikramYear, shakaYear }: LunarMonth,
  reckoning: MonthReckoning,
  { t }: Locale,
): string {
  return t('calendar:month.basis', {
    reckoning: t(`calendar:reckonings.${reckoning}.name`),
    vikram: vikramYear,
    shaka: shakaYear,
  });
}
