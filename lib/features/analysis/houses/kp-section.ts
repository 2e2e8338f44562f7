import { isExactWindow } from '@/lib/domain/astrology';
import { KP_AYANAMSA, KP_LEVELS, resolveKp } from '@/lib/domain/astrology/houses';
import type {
  ChartSection,
  TableBlock,
  TableColumn,
  TableRow,
} from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildBodyRows, buildCuspRows } from './kp-rows';
import { buildMissingHousesBlock } from './missing-houses';

function buildKpTable(id: 'cusps' | 'planets', rows: TableRow[], { t }: Locale): TableBlock {
  const lordColumns = KP_LEVELS.map((level): TableColumn => ({
    id: level,
    label: t(`study:kp.levels.${level}.column`),
    width: 1,
    align: 'center',
  }));
  return {
    kind: 'table',
    isGrid: true,
    label: t(`study:kp.${id}.label`),
    header: { label: t(`study:kp.${id}.header`), width: 1.5, narrowWidth: 3.6 },
    columns: [
      { id: 'position', label: t('study:position'), width: 3, caption: { under: 'header' } },
      { id: 'house', label: t('chart:elements.house'), width: 1.2, align: 'center' },
      ...lordColumns,
    ],
    rows,
  };
}

export const KP_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.kp.title'),
  getDescription: ({ t }) => t('study:kp.introduction'),
  buildBlocks({ chartWindow }, locale) {
    const missingHouses = buildMissingHousesBlock(chartWindow, locale);
    if (missingHouses) return [missingHouses];

    const kp = resolveKp(chartWindow);
    const certainty = isExactWindow(chartWindow) ? 'exact' : 'range';
    return [
      buildKpTable('cusps', buildCuspRows(kp, locale), locale),
      { kind: 'caption', text: locale.t(`study:kp.legend.${certainty}`) },
      buildKpTable('planets', buildBodyRows(kp, locale), locale),
      { kind: 'rule', text: locale.t('study:kp.rule'), ayanamsa: KP_AYANAMSA },
    ];
  },
};
