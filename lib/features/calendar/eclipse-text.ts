import type { Eclipse } from '@/lib/domain/calendar/eclipses';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "Total solar eclipse". */
export function getEclipseName({ kind, type }: Eclipse, { t }: Locale): string {
  return t(`horoscope:notable.eclipses.${kind}`, { context: type });
}
