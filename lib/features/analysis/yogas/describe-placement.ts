import type { YogaEvidence, YogaPlacement } from '@/lib/domain/astrology/classical/yogas';
import type { Locale } from '@/lib/platform/i18n/locale';

function describePosition(
  { planet, sign, position, ruledHouse }: YogaPlacement,
  { t, names }: Locale,
): string {
  const values = {
    planet: names.getBodyName(planet),
    sign: names.getSignName(sign),
    ruledHouse: ruledHouse && names.getOrdinal(ruledHouse),
  };
  const role = ruledHouse ? 'ruler' : 'planet';
  if (!position) return t(`yogas:placement.${role}.sign`, values);
  const count = position.origin === 'ascendant' ? 'fromAscendant' : 'fromPlanet';
  return t(`yogas:placement.${role}.${count}`, {
    ...values,
    position: names.getOrdinal(position.house),
    origin: names.getBodyName(position.origin),
  });
}

/** For example "Jupiter in Cancer, 4th house (exalted)". */
export function describeYogaPlacement(placement: YogaPlacement, locale: Locale): string {
  const { note } = placement;
  const text = describePosition(placement, locale);
  if (!note) return text;
  const other = 'other' in note ? locale.names.getBodyName(note.other) : undefined;
  return locale.t(`yogas:notes.${note.kind}`, { placement: text, other });
}

/** One placement or cancellation a line, or "Not formed" for none. */
export function describeYogaEvidence(
  { placements, cancellations }: YogaEvidence,
  locale: Locale,
): string {
  const lines = [
    ...placements.map((placement) => describeYogaPlacement(placement, locale)),
    ...cancellations.map((placement) =>
      locale.t('yogas:cancelledBy', { placement: describeYogaPlacement(placement, locale) }),
    ),
  ];
  return lines.join('\n') || locale.t('yogas:notFormed');
}
