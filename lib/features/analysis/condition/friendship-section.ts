import {
  type ChartSigns,
  type Friendship,
  getChartSigns,
  getFriendship,
  mapUncertain,
  type Planet,
  PLANETS,
  resolveValue,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { ChartSection, Fact, TableRow } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildUncertainSignBlocks, createFact } from '../working-facts';

interface Pairing {
  other: Planet;
  subject: string;
  friendship: Uncertain<Friendship>;
}

function buildFriendshipFact({ other, subject, friendship }: Pairing, { t, names }: Locale): Fact {
  const describe = (kind: 'natural' | 'temporary' | 'compound'): Uncertain<string> =>
    mapUncertain(friendship, (value) => t(`condition:relationships.${value[kind]}`));
  const position = mapUncertain(friendship, ({ house }) => names.getOrdinal(house));
  const facts = [
    createFact(t('study:friendship.natural'), describe('natural')),
    createFact(t('study:friendship.position'), position),
    createFact(t('study:friendship.temporary'), describe('temporary')),
  ];
  const rule = t('study:friendship.rule');
  return {
    label: names.getBodyName(other),
    figure: { subject, text: describe('compound'), getWorking: () => ({ facts, rule }) },
  };
}

function buildFriendshipRow(
  planet: Planet,
  signs: Uncertain<ChartSigns>,
  locale: Locale,
): TableRow {
  const { t, names } = locale;
  const name = names.getBodyName(planet);
  const pairings = PLANETS.filter((other) => other !== planet).map((other) => ({
    other,
    subject: t('study:friendship.subject', { name, other: names.getBodyName(other) }),
    friendship: mapUncertain(signs, (value) => getFriendship(planet, other, value)),
  }));
  const figures = pairings.map(({ other, subject, friendship }) => {
    const text = mapUncertain(friendship, ({ compound }) =>
      t(`study:friendship.scores.${compound}`),
    );
    return [other, { subject, text }];
  });
  return {
    label: name,
    point: planet,
    figures: Object.fromEntries(figures),
    sheet: {
      title: t('study:friendship.sheetTitle', { name }),
      getWorking: () => ({
        facts: pairings.map((pairing) => buildFriendshipFact(pairing, locale)),
      }),
    },
  };
}

export const FRIENDSHIP_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.friendship.title'),
  getDescription: ({ t }) => t('study:friendship.introduction'),
  buildBlocks({ chartWindow }, locale) {
    const { t, names } = locale;
    const signs = resolveValue(chartWindow, getChartSigns);
    return [
      ...buildUncertainSignBlocks(chartWindow, PLANETS, locale),
      {
        kind: 'table',
        isGrid: true,
        label: t('study:entries.friendship.title'),
        header: { label: t('study:planet'), width: 2.8 },
        columns: PLANETS.map((id) => ({
          id,
          label: names.getBodyAbbreviation(id),
          width: 1,
          align: 'center',
        })),
        rows: PLANETS.map((planet) => buildFriendshipRow(planet, signs, locale)),
      },
      { kind: 'caption', text: t('study:friendship.legend') },
      { kind: 'rule', text: t('study:friendship.rule') },
    ];
  },
};
