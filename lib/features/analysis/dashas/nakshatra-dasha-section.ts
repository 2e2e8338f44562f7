import {
  type DashaTimeline,
  NAKSHATRA_IDS,
  type NakshatraDashaSystem,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import { getDashaLordName } from '@/lib/features/chart/dasha-text';
import type {
  ChartSection,
  SectionBlock,
  TableBlock,
} from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createDashaSection, type DashaEntryId } from './dasha-section';
import { buildNakshatraDashaFacts } from './nakshatra-dasha-facts';

function buildRoundTable(
  system: NakshatraDashaSystem,
  timeline: DashaTimeline,
  locale: Locale,
): TableBlock {
  const { t, names, formatList } = locale;
  return {
    kind: 'table',
    label: t('dashas:table.label'),
    header: { label: t('dashas:table.period'), width: 2.9 },
    columns: [
      { id: 'years', label: t('dashas:table.years'), width: 1 },
      { id: 'nakshatras', label: t('dashas:table.nakshatras'), width: 3 },
    ],
    rows: system.shares.map(({ lord, years }) => {
      const subject = getDashaLordName(timeline, lord, locale);
      const nakshatras = [...NAKSHATRA_IDS.keys()].filter(
        (index) => system.getArc(index).lord === lord,
      );
      return {
        label: subject,
        point: lord,
        isHighlighted: lord === timeline.sequence[0].lord,
        figures: {
          years: { subject, text: String(years) },
          nakshatras: { subject, text: formatList(nakshatras.map(names.getNakshatraName)) },
        },
      };
    }),
  };
}

export function createNakshatraDashaSection(
  system: NakshatraDashaSystem<DashaEntryId>,
): ChartSection {
  return createDashaSection(system.id, (chartWindow, locale) => {
    const timeline = resolveDashas(chartWindow, system);
    if (!timeline) return [];
    // Chart and both reports already list Vimshottari's periods.
    const periods: SectionBlock[] = system === VIMSHOTTARI ? [] : [{ kind: 'dashas', timeline }];
    return [
      { kind: 'facts', facts: buildNakshatraDashaFacts({ system, timeline, chartWindow }, locale) },
      ...periods,
      buildRoundTable(system, timeline, locale),
    ];
  });
}
