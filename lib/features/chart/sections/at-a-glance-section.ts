import {
  getPlacement,
  mapUncertain,
  NAKSHATRA_IDS,
  resolvePointSign,
  resolveValue,
  SIGN_IDS,
} from '@/lib/domain/astrology';

import type { ChartSection } from './chart-section';

export const AT_A_GLANCE_SECTION: ChartSection = {
  getTitle: ({ t }) => t('chart:summary.title'),
  buildBlocks({ chartWindow }, { t, names }) {
    const signs = { ids: SIGN_IDS, getName: names.getSignName };
    const nakshatras = { ids: NAKSHATRA_IDS, getName: names.getNakshatraName };
    const nakshatra = resolveValue(chartWindow, (chart) => getPlacement(chart, 'moon').nakshatra);
    const lines = [
      { term: 'ascendant', index: resolvePointSign(chartWindow, 'ascendant'), ...signs },
      { term: 'moon-sign', index: resolvePointSign(chartWindow, 'moon'), ...signs },
      { term: 'nakshatra', index: nakshatra, ...nakshatras },
      { term: 'sun-sign', index: resolvePointSign(chartWindow, 'sun'), ...signs },
    ] as const;
    const facts = lines.map(({ term, index, ids, getName }) => {
      const label = t(`chart:summary.${term}`);
      const text = mapUncertain(index, getName);
      return { label, term, figure: { subject: label, text, term: ids[index.value] } };
    });
    return [{ kind: 'facts', facts }];
  },
};
