import {
  type ChartWindow,
  getSignOfHouse,
  mapUncertain,
  resolveDashas,
  resolvePointSign,
  type Uncertain,
} from '@/lib/domain/astrology';
import {
  CHARA,
  type CharaLength,
  getCharaCountDirection,
  getCharaOrderDirection,
  listCharaSigns,
  resolveCharaLengths,
} from '@/lib/domain/astrology/dasha/chara';
import type {
  Fact,
  TableBlock,
  TableRow,
  Working,
} from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createPositionFact } from '../working-facts';
import { createDashaSection } from './dasha-section';

function buildOrderFacts(chartWindow: ChartWindow, locale: Locale): Fact[] {
  const { t, names } = locale;
  const ascendant = resolvePointSign(chartWindow, 'ascendant');
  const ninthSign = mapUncertain(ascendant, (sign) => names.getSignName(getSignOfHouse(9, sign)));
  const direction = mapUncertain(ascendant, (sign) =>
    t(`dashas:chara.directions.${getCharaOrderDirection(sign)}`),
  );
  return [
    createFact(t('dashas:firstPeriod'), mapUncertain(ascendant, names.getSignName), () => ({
      facts: [createPositionFact(chartWindow, 'ascendant', locale)],
      rule: t('study:entries.chara.firstPeriodRule'),
    })),
    createFact(t('dashas:chara.order'), direction, () => ({
      facts: [createFact(names.getHouseName(9), ninthSign)],
      rule: t('dashas:chara.orderRule'),
    })),
  ];
}

function describeLord({ lord, contest }: CharaLength, { t, names }: Locale): string {
  const name = names.getBodyName(lord);
  if (!contest) return name;
  const values = { name, other: names.getBodyName(contest.otherLord) };
  // Arudhas measure a node's degree backwards, so their wording of that criterion differs.
  return contest.criterion === 'degree'
    ? t('dashas:chara.higherDegree', values)
    : t(`study:arudhas.criteria.${contest.criterion}`, values);
}

function buildLengthRow(sign: number, lengths: Uncertain<CharaLength[]>, locale: Locale): TableRow {
  const { t, names } = locale;
  const name = names.getSignName(sign);
  const describeLength = (format: (length: CharaLength) => string): Uncertain<string> =>
    mapUncertain(lengths, (list) => format(list[sign]));
  const getWorking = (): Working => ({
    facts: [
      createFact(
        t('chart:facts.ruler'),
        describeLength((length) => describeLord(length, locale)),
      ),
      createFact(
        t('chart:facts.rulerHouse'),
        describeLength(({ lordSign }) => names.getSignName(lordSign)),
      ),
      createFact(
        t('dashas:chara.counting', { name }),
        t(`dashas:chara.directions.${getCharaCountDirection(sign)}`),
      ),
      createFact(
        t('dashas:chara.signCount'),
        describeLength(({ signCount }) => String(signCount)),
      ),
    ],
    rule: t('dashas:chara.yearsRule'),
  });
  return {
    label: name,
    figures: {
      lord: {
        subject: t('dashas:chara.lordSubject', { name }),
        text: describeLength(({ lord }) => names.getBodyName(lord)),
        getWorking,
      },
      years: {
        subject: t('dashas:chara.yearsSubject', { name }),
        text: describeLength(({ years }) => String(years)),
        getWorking,
      },
    },
  };
}

function buildLengthTable(chartWindow: ChartWindow, locale: Locale): TableBlock {
  const { t } = locale;
  const lengths = resolveCharaLengths(chartWindow);
  return {
    kind: 'table',
    label: t('dashas:table.label'),
    header: { label: t('dashas:table.period'), width: 3 },
    columns: [
      { id: 'lord', label: t('chart:facts.ruler'), width: 3 },
      { id: 'years', label: t('dashas:table.years'), width: 2 },
    ],
    rows: listCharaSigns(chartWindow.chart.ascendant.sign).map((sign) =>
      buildLengthRow(sign, lengths, locale),
    ),
  };
}

export const CHARA_SECTION = createDashaSection('chara', (chartWindow, locale) => {
  const { t } = locale;
  const timeline = resolveDashas(chartWindow, CHARA);
  const facts = buildOrderFacts(chartWindow, locale);
  const table = buildLengthTable(chartWindow, locale);
  if (!timeline) return [{ kind: 'notice', text: t('dashas:chara.uncertain'), facts }, table];
  const shift = createFact(t('dashas:shift.label'), t('dashas:chara.shift'));
  return [{ kind: 'facts', facts: [...facts, shift] }, { kind: 'dashas', timeline }, table];
});
