import type { YogaPlacement } from '@/lib/domain/astrology';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

const t = i18n.getFixedT(null, 'yogas');

/** For example "Jupiter in Cancer, 4th from Moon". */
export function describeYogaPlacement(
  { planet, sign, position, ruledHouse }: YogaPlacement,
  names: AstrologyNames,
): string {
  const values = { planet: names.getBodyName(planet), sign: names.getSignName(sign) };
  if (ruledHouse)
    return t('placement.ruler', { ...values, position: names.getOrdinal(ruledHouse) });
  if (!position) return t('placement.sign', values);
  return t(position.origin === 'ascendant' ? 'placement.fromAscendant' : 'placement.fromPlanet', {
    ...values,
    position: names.getOrdinal(position.house),
    origin: names.getBodyName(position.origin),
  });
}
