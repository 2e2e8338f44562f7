import type { YogaPlacement } from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "Jupiter in Cancer, 4th from Moon". */
export function describeYogaPlacement(
  { planet, sign, position, ruledHouse }: YogaPlacement,
  { t, names }: Locale,
): string {
  const values = { planet: names.getBodyName(planet), sign: names.getSignName(sign) };
  if (ruledHouse)
    return t('yogas:placement.ruler', { ...values, position: names.getOrdinal(ruledHouse) });
  if (!position) return t('yogas:placement.sign', values);
  return t(
    position.origin === 'ascendant'
      ? 'yogas:placement.fromAscendant'
      : 'yogas:placement.fromPlanet',
    {
      ...values,
      position: names.getOrdinal(position.house),
      origin: names.getBodyName(position.origin),
    },
  );
}

/** One placement a line, or "Not formed" for none. */
export function describeYogaPlacements(placements: YogaPlacement[], locale: Locale): string {
  const lines = placements.map((placement) => describeYogaPlacement(placement, locale));
  return lines.join('\n') || locale.t('yogas:notFormed');
}
