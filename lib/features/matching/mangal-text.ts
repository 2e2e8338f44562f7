import { type ChartWindow, mapUncertain, type Uncertain } from '@/lib/domain/astrology';
import { type MangalOrigin, resolveMangal } from '@/lib/domain/astrology/classical/mangal';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "Yes, Mars in the 7th". A plain string says that `origin` needs a birth time. */
export function describeMangal(
  chartWindow: ChartWindow,
  origin: MangalOrigin,
  { t, names }: Locale,
): Uncertain<string> | string {
  const mangal = resolveMangal(chartWindow, origin);
  if (!mangal) return t('matching:mangal.needsBirthTime');
  return mapUncertain(mangal, ({ house, isPresent }) =>
    t(`matching:mangal.${isPresent ? 'present' : 'absent'}`, { house: names.getOrdinal(house) }),
  );
}
