import { mapUncertain, type Planet, type Uncertain } from '@/lib/domain/astrology';
import type { AshtakavargaPoints } from '@/lib/domain/astrology/classical/ashtakavarga';
import type { Figure } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

export type UncertainPoints = AshtakavargaPoints<Uncertain<number>>;
export type PointsSource = Planet | 'total';

/** Indexed by sign. */
export function selectPointCounts(
  points: UncertainPoints,
  source: PointsSource,
): Uncertain<number>[] {
  return source === 'total' ? points.total : points.byBody[source];
}

export function getPointsTitle(source: PointsSource, { t, names }: Locale): string {
  return source === 'total'
    ? t('ashtakavarga:totalTitle')
    : t('ashtakavarga:planetTitle', { name: names.getBodyName(source) });
}

export function buildPointsFigure(
  points: UncertainPoints,
  source: PointsSource,
  sign: number,
  locale: Locale,
): Figure {
  return {
    subject: getPointsTitle(source, locale),
    text: mapUncertain(selectPointCounts(points, source)[sign], String),
    font: source === 'total' ? 'strong' : undefined,
  };
}
