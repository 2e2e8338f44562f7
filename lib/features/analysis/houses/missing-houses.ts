import type { ChartWindow } from '@/lib/domain/astrology';
import { hasQuadrantHouses } from '@/lib/domain/astrology/houses';
import type { SectionBlock } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Says why a birth has no Sripati or Placidus houses. Null when it has them. */
export function buildMissingHousesBlock(
  chartWindow: ChartWindow,
  { t }: Locale,
): SectionBlock | null {
  if (!chartWindow.hasBirthTime)
    return { kind: 'missingBirthTime', text: t('study:housesNeedBirthTime') };
  return hasQuadrantHouses(chartWindow)
    ? null
    : { kind: 'notice', text: t('study:polarHouses'), facts: [] };
}
