import {
  type ChartPoint,
  type ChartWindow,
  mapUncertain,
  resolveLongitudeRange,
  resolvePointSign,
} from '@/lib/domain/astrology';
import { formatPositionRange } from '@/lib/features/chart/position-text';
import type {
  Fact,
  Figure,
  SectionBlock,
  Working,
} from '@/lib/features/chart/sections/chart-section';
import { getFigureCandidates } from '@/lib/features/chart/sections/figures';
import { buildLongitudeWorking } from '@/lib/features/chart/sections/longitude-working';
import type { Locale } from '@/lib/platform/i18n/locale';

/** One line of a working, whose label also names it in a sheet of its own. */
export function createFact(
  label: string,
  text: Figure['text'],
  getWorking?: Figure['getWorking'],
): Fact {
  return { label, figure: { subject: label, text, getWorking } };
}

export function createSignFact(
  chartWindow: ChartWindow,
  point: ChartPoint,
  { t, names }: Locale,
): Fact {
  return createFact(
    t('chart:subjects.sign', { name: names.getBodyName(point) }),
    mapUncertain(resolvePointSign(chartWindow, point), names.getSignName),
  );
}

export function createPositionFact(
  chartWindow: ChartWindow,
  point: ChartPoint,
  locale: Locale,
): Fact {
  return createFact(
    locale.t('study:positionOf', { name: locale.names.getBodyName(point) }),
    formatPositionRange(resolveLongitudeRange(chartWindow, point), locale),
    () => buildLongitudeWorking(chartWindow, point, locale),
  );
}

/** The working of the whole-sign house of a point whose sign `signFact` states. */
export function buildHouseWorking(
  chartWindow: ChartWindow,
  signFact: Fact,
  locale: Locale,
): Working {
  return {
    facts: [createSignFact(chartWindow, 'ascendant', locale), signFact],
    rule: locale.t('condition:rules.houses'),
  };
}

/** A notice of the changes of sign behind a grid's "?" marks, or no block when there are none. */
export function buildUncertainSignBlocks(
  chartWindow: ChartWindow,
  points: readonly ChartPoint[],
  locale: Locale,
): SectionBlock[] {
  const facts = points
    .map((point) => createSignFact(chartWindow, point, locale))
    .filter(({ figure }) => getFigureCandidates(figure));
  return facts.length > 0
    ? [{ kind: 'notice', text: locale.t('study:uncertainSigns'), facts }]
    : [];
}
