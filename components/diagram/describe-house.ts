import type { DiagramHouse, HouseLabel } from '@/lib/domain/diagram';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

const t = i18n.getFixedT(null, 'diagram');

function getLabelName(label: HouseLabel, names: AstrologyNames): string {
  switch (label.kind) {
    case 'ascendant':
      return names.getBodyName('ascendant');
    case 'natal':
      return names.getBodyName(label.body);
    case 'transit':
      return t('spoken.transit', { name: names.getBodyName(label.body) });
    case 'value':
      return t('spoken.points', { count: Number(label.text) });
  }
}

function describeLabel(label: HouseLabel, names: AstrologyNames): string {
  const name = getLabelName(label, names);
  const marks = (['retrograde', 'uncertain'] as const)
    .filter((mark) => label[mark])
    .map((mark) => t(`spoken.${mark}`));
  return marks.length > 0 ? t('spoken.marked', { name, marks: marks.join(', ') }) : name;
}

/** For example "7th house, Sagittarius: Saturn (retrograde), transiting Mars". */
export function describeHouse(
  { house, sign, labels }: DiagramHouse,
  names: AstrologyNames,
): string {
  return t('spoken.house', {
    house: names.getHouseName(house),
    sign: names.getSignName(sign),
    contents: labels.map((label) => describeLabel(label, names)).join(', ') || t('spoken.empty'),
  });
}
