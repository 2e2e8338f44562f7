import type { DiagramHouse, HouseLabel } from '@/lib/domain/diagram';
import type { Locale } from '@/lib/platform/i18n/locale';

function getLabelName(label: HouseLabel, { t, names }: Locale): string {
  switch (label.kind) {
    case 'ascendant':
      return names.getBodyName('ascendant');
    case 'natal':
      return names.getBodyName(label.body);
    case 'transit':
      return t('diagram:spoken.transit', { name: names.getBodyName(label.body) });
    case 'value':
      return t('diagram:spoken.points', { count: Number(label.text) });
  }
}

function describeLabel(label: HouseLabel, locale: Locale): string {
  const name = getLabelName(label, locale);
  const marks = [
    label.retrogradeMark && locale.t('diagram:spoken.retrograde'),
    label.uncertain && locale.t('diagram:spoken.uncertain'),
  ].filter(Boolean);
  return marks.length > 0
    ? locale.t('diagram:spoken.marked', { name, marks: marks.join(', ') })
    : name;
}

/** For example "7th house, Sagittarius: Saturn (retrograde), transiting Mars". */
export function describeHouse({ house, sign, labels }: DiagramHouse, locale: Locale): string {
  const { t, names } = locale;
  return t('diagram:spoken.house', {
    house: names.getHouseName(house),
    sign: names.getSignName(sign),
    contents:
      labels.map((label) => describeLabel(label, locale)).join(', ') || t('diagram:spoken.empty'),
  });
}
