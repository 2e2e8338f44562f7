import {
  getPlacement,
  mapUncertain,
  NAKSHATRA_IDS,
  resolvePointSign,
  resolveValue,
  SIGN_IDS,
  type ChartWindow,
} from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { Fact } from './sections/chart-section';

/** The facts of "At a glance". `chartWindow` must have a birth time. */
export function listSummaryFacts(chartWindow: ChartWindow, { t, names }: Locale): Fact[] {
  const signs = { ids: SIGN_IDS, getName: names.getSignName };
  const nakshatras = { ids: NAKSHATRA_IDS, getName: names.getNakshatraName };
  const nakshatra = resolveValue(chartWindow, (chart) => getPlacement(chart, 'moon').nakshatra);
  const lines = [
    { term: 'ascendant', index: resolvePointSign(chartWindow, 'ascendant'), ...signs },
    { term: 'moon-sign', index: resolvePointSign(chartWindow, 'moon'), ...signs },
    { term: 'nakshatra', index: nakshatra, ...nakshatras },
    { term: 'sun-sign', index: resolvePointSign(chartWindow, 'sun'), ...signs },
  ] as const;
  return lines.map(({ term, index, ids, getName }) => {
    const label = t(`chart:summary.${term}`);
    const text = mapUncertain(index, getName);
    return { label, figure: { subject: label, text, term: ids[index.value] } };
  });
}
