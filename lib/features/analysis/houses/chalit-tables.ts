import {
  BODIES,
  type ChartWindow,
  getPlacement,
  mapUncertain,
  resolveValue,
} from '@/lib/domain/astrology';
import { HOUSE_NUMBERS, type ResolvedSripati } from '@/lib/domain/astrology/houses';
import { formatPositionRange } from '@/lib/features/chart/position-text';
import type { Figure, TableBlock, Working } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import {
  buildHouseWorking,
  createFact,
  createPositionFact,
  createSignFact,
} from '../working-facts';

export function buildPlanetTable(
  chartWindow: ChartWindow,
  { starts, bodyHouses }: ResolvedSripati,
  locale: Locale,
): TableBlock {
  const { t, names } = locale;
  const formatStart = (index: number): string => formatPositionRange(starts[index % 12], locale);
  const rows = BODIES.map((body, index) => {
    const name = names.getBodyName(body);
    const bhava = bodyHouses[index];
    const getWorking = (): Working => ({
      facts: [
        createPositionFact(chartWindow, body, locale),
        createFact(
          t('study:chalit.bhavaStart'),
          mapUncertain(bhava, (house) => formatStart(house - 1)),
        ),
        createFact(t('study:chalit.bhavaEnd'), mapUncertain(bhava, formatStart)),
      ],
      rule: t('study:chalit.rule'),
    });
    const house = resolveValue(chartWindow, (chart) => String(getPlacement(chart, body).house));
    const figures = {
      house: {
        subject: t('chart:subjects.house', { name }),
        text: house,
        getWorking: () =>
          buildHouseWorking(chartWindow, createSignFact(chartWindow, body, locale), locale),
      },
      bhava: {
        subject: t('study:chalit.subject', { name }),
        text: mapUncertain(bhava, String),
        getWorking,
      },
    };
    return {
      label: name,
      point: body,
      figures,
      isHighlighted: house.value !== figures.bhava.text.value,
    };
  });
  return {
    kind: 'table',
    label: t('study:chalit.planetsLabel'),
    header: { label: t('study:planet'), width: 1.4 },
    columns: [
      { id: 'house', label: t('study:chalit.wholeSignHouse'), width: 1.2 },
      { id: 'bhava', label: t('study:chalit.bhava'), width: 1 },
    ],
    rows,
  };
}

export function buildSripatiHouseTable(
  { starts, middles }: ResolvedSripati,
  locale: Locale,
): TableBlock {
  const { t, names } = locale;
  const getWorking = (): Working => ({
    facts: [
      createFact(names.getBodyName('ascendant'), formatPositionRange(middles[0], locale)),
      createFact(t('study:chalit.midheaven'), formatPositionRange(middles[9], locale)),
    ],
    rule: t('study:chalit.rule'),
  });
  const buildFigure = (id: 'start' | 'middle', house: number): Figure => ({
    subject: t(`study:chalit.${id}Subject`, { position: names.getOrdinal(house) }),
    text: formatPositionRange((id === 'start' ? starts : middles)[house - 1], locale),
    getWorking,
  });
  return {
    kind: 'table',
    label: t('study:chalit.bhavasLabel'),
    header: { label: t('study:chalit.bhava'), width: 1 },
    columns: [
      { id: 'start', label: t('study:chalit.start'), width: 2.9 },
      { id: 'middle', label: t('study:chalit.middle'), width: 2.9 },
    ],
    rows: HOUSE_NUMBERS.map((house) => ({
      label: String(house),
      figures: { start: buildFigure('start', house), middle: buildFigure('middle', house) },
    })),
  };
}
