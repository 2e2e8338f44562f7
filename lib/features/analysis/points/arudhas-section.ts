import { type ChartWindow, getHouse, mapUncertain, type Uncertain } from '@/lib/domain/astrology';
import { type Arudha, resolveArudhas } from '@/lib/domain/astrology/classical/arudhas';
import { HOUSE_NUMBERS } from '@/lib/domain/astrology/houses';
import type { ChartSection, TableRow, Working } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildHouseWorking, createFact } from '../working-facts';

const NAMED_PADAS: Partial<Record<number, 'lagna' | 'upapada'>> = { 1: 'lagna', 12: 'upapada' };
const WORKING_STEPS = ['houseSign', 'lord', 'count', 'landing'] as const;

function describeStep(
  step: (typeof WORKING_STEPS)[number],
  arudha: Arudha,
  { t, names }: Locale,
): string {
  const { lord, contest, landingSign, sign } = arudha;
  switch (step) {
    case 'houseSign':
      return names.getSignName(arudha.houseSign);
    case 'lord':
      if (!contest) return names.getBodyName(lord);
      return t(`study:arudhas.criteria.${contest.criterion}`, {
        name: names.getBodyName(lord),
        other: names.getBodyName(contest.otherLord),
      });
    case 'count':
      return t('study:arudhas.countValue', {
        sign: names.getSignName(arudha.lordSign),
        position: names.getOrdinal(arudha.count),
      });
    case 'landing':
      if (landingSign === sign) return names.getSignName(sign);
      return t('study:arudhas.exception', {
        landing: names.getSignName(landingSign),
        sign: names.getSignName(sign),
      });
  }
}

function buildArudhaRow(
  chartWindow: ChartWindow,
  arudhas: Uncertain<Arudha[]>,
  house: number,
  locale: Locale,
): TableRow {
  const { t, names } = locale;
  const name = t(`study:arudhas.names.${NAMED_PADAS[house] ?? 'other'}`, { house });
  const arudha = mapUncertain(arudhas, (list) => list[house - 1]);
  const getWorking = (): Working => ({
    facts: WORKING_STEPS.map((step) =>
      createFact(
        t(`study:arudhas.steps.${step}`, { position: names.getOrdinal(house) }),
        mapUncertain(arudha, (value) => describeStep(step, value, locale)),
      ),
    ),
    rule: t('study:arudhas.countRule'),
  });
  const signFact = createFact(
    t('chart:subjects.sign', { name }),
    mapUncertain(arudha, ({ sign }) => names.getSignName(sign)),
    getWorking,
  );
  return {
    label: name,
    figures: {
      sign: signFact.figure,
      house: {
        subject: t('chart:subjects.house', { name }),
        text: mapUncertain(arudhas, (list) =>
          String(getHouse(list[house - 1].sign, list[0].houseSign)),
        ),
        getWorking: () => buildHouseWorking(chartWindow, signFact, locale),
      },
    },
  };
}

export const ARUDHAS_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.arudhas.title'),
  getDescription: ({ t }) => t('study:arudhas.introduction'),
  buildBlocks({ chartWindow }, locale) {
    const { t } = locale;
    if (!chartWindow.hasBirthTime) {
      return [{ kind: 'missingBirthTime', text: t('study:housesNeedBirthTime') }];
    }
    const arudhas = resolveArudhas(chartWindow);
    return [
      {
        kind: 'table',
        label: t('study:entries.arudhas.title'),
        header: { label: t('study:arudhas.header'), width: 2 },
        columns: [
          { id: 'sign', label: t('chart:elements.sign'), width: 2.3 },
          { id: 'house', label: t('chart:elements.house'), width: 1 },
        ],
        rows: HOUSE_NUMBERS.map((house) => buildArudhaRow(chartWindow, arudhas, house, locale)),
      },
      { kind: 'rule', text: t('study:arudhas.rule') },
    ];
  },
};
