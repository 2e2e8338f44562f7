import { type ChartWindow, mapUncertain, type Uncertain } from '@/lib/domain/astrology';
import {
  assignKarakas,
  type Karaka,
  KARAKA_SCHEMES,
  type KarakaBody,
  KARAKAS,
  type KarakaScheme,
  resolveDegreeRanking,
  resolveProgressRange,
} from '@/lib/domain/astrology/classical/karakas';
import type { ChartSection, Figure } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact } from '../working-facts';

function formatProgress(chartWindow: ChartWindow, body: KarakaBody, locale: Locale): string {
  const { start, end } = resolveProgressRange(chartWindow, body);
  return formatTextRange(
    formatDegree(start.degree, 'second'),
    formatDegree(end.degree, 'second'),
    locale,
  );
}

/** Null for a karaka that `scheme` does not have. */
function buildKarakaFigure(
  chartWindow: ChartWindow,
  ranking: Uncertain<KarakaBody[]>,
  { karaka, scheme }: { karaka: Karaka; scheme: KarakaScheme },
  locale: Locale,
): Figure | null {
  const { t, names } = locale;
  const roles = mapUncertain(ranking, (bodies) => assignKarakas(bodies, scheme));
  const index = roles.value.findIndex((role) => role.karaka === karaka);
  if (index === -1) return null;

  const name = t(`study:karakas.roles.${karaka}.name`);
  return {
    subject: t(`study:karakas.schemes.${scheme}.subject`, { name }),
    text: mapUncertain(roles, (value) => names.getBodyName(value[index].body)),
    getWorking: () => ({
      facts: roles.value.map(({ body }) =>
        createFact(names.getBodyName(body), formatProgress(chartWindow, body, locale)),
      ),
      rule: t(`study:karakas.schemes.${scheme}.rule`, {
        name,
        position: names.getOrdinal(index + 1),
      }),
    }),
  };
}

export const KARAKAS_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.karakas.title'),
  getDescription: ({ t }) => t('study:karakas.introduction'),
  buildBlocks({ chartWindow }, locale) {
    const { t } = locale;
    const ranking = resolveDegreeRanking(chartWindow);
    const rows = KARAKAS.map((karaka) => {
      const label = t(`study:karakas.roles.${karaka}.name`);
      const [seven, eight] = KARAKA_SCHEMES.map((scheme) =>
        buildKarakaFigure(chartWindow, ranking, { karaka, scheme }, locale),
      );
      const topic = { subject: label, text: t(`study:karakas.roles.${karaka}.topic`) };
      return { label, figures: { topic, seven, eight } };
    });
    return [
      {
        kind: 'table',
        label: t('study:entries.karakas.title'),
        header: { label: t('study:karakas.header'), width: 1.4 },
        columns: [
          {
            id: 'topic',
            label: t('study:karakas.topic'),
            width: 1.2,
            caption: { under: 'header' },
          },
          ...KARAKA_SCHEMES.map((id) => ({
            id,
            label: t(`study:karakas.schemes.${id}.column`),
            width: 1,
          })),
        ],
        rows,
      },
      { kind: 'rule', text: t('study:karakas.rule') },
    ];
  },
};
