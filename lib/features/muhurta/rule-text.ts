import { interpolate } from '@/content/interpolation';
import type { Factor } from '@/lib/domain/calendar/muhurta/day-segments';
import type { FactorRule, MuhurtaRule } from '@/lib/domain/calendar/muhurta/rules';
import { TITHIS_PER_PAKSHA } from '@/lib/domain/calendar/sky-spans';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import type { CalendarContext } from '@/lib/features/calendar/calendar-context';
import { getTithiName, getTithiNameInPaksha } from '@/lib/features/calendar/lunar-date-text';
import { getAlmanacNames } from '@/lib/features/panchanga/almanac-names';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import type { Locale } from '@/lib/platform/i18n/locale';

const REFERENCE_SUNDAY = '2000-01-02';

export function getFactorName(factor: Factor, value: number, locale: Locale): string {
  const { t, names } = locale;
  switch (factor) {
    case 'month':
      return getAlmanacNames(locale).months[value];
    case 'weekday':
      return locale.formatCalendarDate(addCalendarDays(REFERENCE_SUNDAY, value), 'weekday');
    case 'tithi':
      return getTithiName(value, locale);
    case 'pada':
      return t('muhurta:pada', {
        nakshatra: names.getNakshatraName(Math.floor(value / 4)),
        pada: (value % 4) + 1,
      });
    case 'moonSign':
      return names.getSignName(value);
    default:
      return getLimbName(factor, value, locale);
  }
}

/** A tithi that the rule lists in both fortnights is named once, without its paksha. */
function listValueNames({ factor, values }: FactorRule, locale: Locale): string[] {
  const names = values.map((value) =>
    factor === 'tithi' && values.some((other) => Math.abs(other - value) === TITHIS_PER_PAKSHA)
      ? getTithiNameInPaksha(value, locale)
      : getFactorName(factor, value, locale),
  );
  return [...new Set(names)];
}

export function getRuleName(rule: MuhurtaRule, { content }: CalendarContext): string {
  const { name } = content.muhurta.rules[rule.id];
  return 'factor' in rule && rule.person ? interpolate(name, { name: rule.person.name }) : name;
}

export function describeRule(rule: MuhurtaRule, { content, locale }: CalendarContext): string {
  if (!('factor' in rule)) return content.muhurta.rules[rule.id].description;
  if (rule.id === 'tarabala' || rule.id === 'chandrabala')
    return content.muhurta.rules[rule.id].description;
  const values = locale.formatList(listValueNames(rule, locale), 'or');
  return interpolate(content.muhurta.effects[rule.effect], { values });
}
