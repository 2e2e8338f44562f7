import { BODIES, type Body, COMBUSTION_ORBS } from '@/lib/domain/astrology';
import { buildDetailsRow } from '@/lib/features/chart/details-rows';
import type {
  ChartSection,
  TableColumn,
  TableRow,
} from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildConditionFacts } from './condition-facts';
import { formatSunDistance } from './condition-workings';

function listColumns({ t }: Locale): TableColumn[] {
  const wideColumnIds = ['ruledHouses', 'aspectedHouses', 'aspectedSigns', 'vargottama'] as const;
  return [
    { id: 'dignity', label: t('condition:labels.dignity'), width: 110 },
    { id: 'combust', label: t('condition:labels.combust'), width: 110 },
    {
      id: 'distance',
      label: t('study:conditions.distance'),
      width: 110,
      caption: { under: 'combust' },
    },
    ...wideColumnIds.map((id) => ({
      id,
      label: t(`condition:labels.${id}`),
      width: id === 'vargottama' ? 80 : 120,
      isWideOnly: true,
    })),
    { id: 'motion', label: t('chart:elements.motion'), width: 85, caption: { under: 'header' } },
  ];
}

function buildConditionRow(profileChart: ProfileChart, body: Body, locale: Locale): TableRow {
  const { chartWindow } = profileChart;
  const { name, motion } = buildDetailsRow(profileChart, body, locale);
  const facts = buildConditionFacts(chartWindow, body, locale);
  return {
    label: name,
    point: body,
    figures: {
      ...Object.fromEntries(facts.map(({ id, figure }) => [id, figure])),
      distance: COMBUSTION_ORBS[body]
        ? {
            subject: locale.t('condition:sunDistance'),
            text: formatSunDistance(chartWindow, body, locale),
          }
        : null,
      motion: motion && { subject: locale.t('chart:subjects.motion', { name }), text: motion },
    },
    sheet: {
      title: locale.t('study:conditions.sheetTitle', { name }),
      getWorking: () => ({ facts }),
    },
  };
}

export const CONDITIONS_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.conditions.title'),
  getDescription: ({ t }) => t('study:conditions.introduction'),
  buildBlocks: (profileChart, locale) => [
    {
      kind: 'table',
      label: locale.t('study:entries.conditions.title'),
      header: { label: locale.t('study:planet'), width: 105, narrowWidth: 80 },
      columns: listColumns(locale),
      rows: BODIES.map((body) => buildConditionRow(profileChart, body, locale)),
    },
    { kind: 'rule', text: locale.t('study:conditions.rule') },
  ],
};
