import type { YogaId } from '@/lib/domain/astrology/classical/yogas';
import frequencies from '@/lib/domain/astrology/data/yoga-frequencies.json';
import type { Locale } from '@/lib/platform/i18n/locale';

const { chartCount, firstYear, lastYear, counts } = frequencies;

/** Below this, a whole percentage could be wrong by a quarter of its value. */
const MIN_SHOWN_PERCENT = 2;

function getPercent(count: number): number {
  return (100 * count) / chartCount;
}

/** For example "In 33% of charts", or "In about 1 chart in 140". */
export function describeYogaFrequency(id: YogaId, { t }: Locale): string {
  const { formed, cancelled } = counts[id];
  if (cancelled > 0) {
    return t('yogas:frequency.uncancelled', {
      percent: Math.round(getPercent(formed + cancelled)),
      uncancelledPercent: Number(getPercent(formed).toPrecision(2)),
    });
  }
  return getPercent(formed) < MIN_SHOWN_PERCENT
    ? t('yogas:frequency.rare', { chartCount: Number((chartCount / formed).toPrecision(2)) })
    : t('yogas:frequency.percent', { percent: Math.round(getPercent(formed)) });
}

export function describeYogaMethod({ t }: Locale): string {
  return t('yogas:rule', { chartCount, firstYear, lastYear });
}
