import { isExactWindow, PLANETS } from '@/lib/domain/astrology';
import {
  MINIMUM_RUPAS,
  type ResolvedShadbala,
  resolveShadbala,
  type StrengthId,
  VIRUPAS_PER_RUPA,
} from '@/lib/domain/astrology/classical/shadbala';
import type {
  Bar,
  ChartSection,
  SectionBlock,
  TableBlock,
} from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatDecimalRange } from './format-decimal';
import { buildStrengthFigure, SUBPARTS } from './strength-figures';

/** The bars' scale, unless a total is longer. A fixed one keeps two charts comparable. */
const MIN_SCALE_RUPAS = 10;

function compareWithMinimum(
  min: number,
  max: number,
  minimum: number,
): 'above' | 'below' | 'either' {
  if (min >= minimum) return 'above';
  return max < minimum ? 'below' : 'either';
}

function buildBars(shadbala: ResolvedShadbala, locale: Locale): Bar[] {
  const { t, names } = locale;
  const totals = PLANETS.map((planet) => {
    const { min, max } = shadbala.getStrengthRange(planet, 'total');
    return { planet, min: min / VIRUPAS_PER_RUPA, max: max / VIRUPAS_PER_RUPA };
  });
  const scale = Math.max(MIN_SCALE_RUPAS, ...totals.map(({ max }) => max));
  return totals.map(({ planet, min, max }) => {
    const minimum = MINIMUM_RUPAS[planet];
    const text = t('study:shadbala.rupas', { value: formatDecimalRange({ min, max }, 2, locale) });
    return {
      label: names.getBodyName(planet),
      point: planet,
      figure: { ...buildStrengthFigure(shadbala, planet, 'total', locale), text },
      caption: t(`study:shadbala.minimum.${compareWithMinimum(min, max, minimum)}`, { minimum }),
      percents: {
        min: (100 * min) / scale,
        max: (100 * max) / scale,
        mark: (100 * minimum) / scale,
      },
    };
  });
}

/** Each sum follows its parts. */
function listStrengthIds(id: StrengthId): StrengthId[] {
  return [...(SUBPARTS[id] ?? []).flatMap(listStrengthIds), id];
}

function buildPartsTable(shadbala: ResolvedShadbala, locale: Locale): TableBlock {
  const { t, names } = locale;
  return {
    kind: 'table',
    isWideOnly: true,
    label: t('study:shadbala.tableLabel'),
    header: { label: t('study:shadbala.tableLabel'), width: 1.7 },
    columns: PLANETS.map((id) => ({
      id,
      label: names.getBodyName(id),
      width: 1,
      align: 'flex-end',
    })),
    rows: listStrengthIds('total').map((id) => ({
      label: t(`study:shadbala.parts.${id}.label`),
      isHighlighted: SUBPARTS.total?.includes(id),
      isTotal: id === 'total',
      figures: Object.fromEntries(
        PLANETS.map((planet) => [planet, buildStrengthFigure(shadbala, planet, id, locale)]),
      ),
    })),
  };
}

export const SHADBALA_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.shadbala.title'),
  getDescription: ({ t }) => t('study:shadbala.introduction'),
  buildBlocks({ chartWindow, clock }, locale) {
    const { t } = locale;
    if (!chartWindow.hasBirthTime) {
      return [{ kind: 'missingBirthTime', text: t('study:shadbala.needsBirthTime') }];
    }
    const shadbala = resolveShadbala(chartWindow, clock.offset.seconds);
    const blocks: SectionBlock[] = [
      { kind: 'bars', bars: buildBars(shadbala, locale) },
      {
        kind: 'caption',
        text: t(`study:shadbala.legend.${isExactWindow(chartWindow) ? 'exact' : 'range'}`),
      },
    ];
    if (shadbala.isPolar) blocks.push({ kind: 'caption', text: t('study:shadbala.polar') });
    return [
      ...blocks,
      buildPartsTable(shadbala, locale),
      { kind: 'rule', text: t('study:shadbala.rule') },
    ];
  },
};
