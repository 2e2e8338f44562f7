import {
  combineUncertain,
  getHouse,
  mapUncertain,
  resolvePointSign,
  type Uncertain,
} from '@/lib/domain/astrology';
import {
  resolveSaturnPortion,
  SATURN_POINTS,
  type SaturnPoint,
  type SaturnPortion,
} from '@/lib/domain/astrology/houses';
import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import { formatPosition } from '@/lib/features/chart/position-text';
import type { ChartSection, TableRow, Working } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildHouseWorking, createFact } from '../working-facts';

const WORKING_STEPS = ['halfDay', 'span', 'eighth', 'instant'] as const;

function buildPortionWorking(
  profileChart: ProfileChart,
  portion: Uncertain<SaturnPortion>,
  point: SaturnPoint,
  locale: Locale,
): Working {
  const { t, names } = locale;
  const weekdays = t('panchanga:names.varas', { returnObjects: true });
  const formatTime = (instant: Date): string =>
    formatBirthplaceTime(profileChart, instant, locale, 'second');
  const steps = mapUncertain(portion, ({ halfDay, eighth, [point]: { instant } }) => ({
    halfDay: t(`study:gulika.${halfDay.isNight ? 'night' : 'day'}`, {
      weekday: weekdays[halfDay.weekday],
    }),
    span: formatTextRange(formatTime(halfDay.from), formatTime(halfDay.to), locale),
    eighth: names.getOrdinal(eighth),
    instant: formatTime(instant),
  }));
  return {
    facts: WORKING_STEPS.map((step) =>
      createFact(
        t(`study:gulika.steps.${step}`),
        mapUncertain(steps, (texts) => texts[step]),
      ),
    ),
    rule: t(`study:gulika.points.${point}.rule`),
  };
}

function buildPointRow(
  profileChart: ProfileChart,
  portion: Uncertain<SaturnPortion>,
  point: SaturnPoint,
  locale: Locale,
): TableRow {
  const { t } = locale;
  const { chartWindow } = profileChart;
  const name = t(`study:gulika.points.${point}.name`);
  const position = mapUncertain(portion, (value) => value[point].position);
  const house = combineUncertain(
    [position, resolvePointSign(chartWindow, 'ascendant')],
    ({ sign }, ascendantSign) => String(getHouse(sign, ascendantSign)),
  );
  const positionFact = createFact(
    t('study:positionOf', { name }),
    mapUncertain(position, (value) => formatPosition(value, locale)),
    () => buildPortionWorking(profileChart, portion, point, locale),
  );
  return {
    label: name,
    figures: {
      position: positionFact.figure,
      house: chartWindow.hasBirthTime
        ? {
            subject: t('chart:subjects.house', { name }),
            text: house,
            getWorking: () => buildHouseWorking(chartWindow, positionFact, locale),
          }
        : null,
    },
  };
}

export const GULIKA_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.gulika.title'),
  getDescription: ({ t }) => t('study:gulika.introduction'),
  buildBlocks(profileChart, locale) {
    const { t } = locale;
    const portion = resolveSaturnPortion(
      profileChart.chartWindow,
      profileChart.clock.offset.seconds,
    );
    if (!portion) return [{ kind: 'notice', text: t('study:gulika.polar'), facts: [] }];
    return [
      {
        kind: 'table',
        label: t('study:entries.gulika.title'),
        header: { label: t('study:gulika.header'), width: 1.2 },
        columns: [
          { id: 'position', label: t('study:position'), width: 3.2 },
          { id: 'house', label: t('chart:elements.house'), width: 1 },
        ],
        rows: SATURN_POINTS.map((point) => buildPointRow(profileChart, portion, point, locale)),
      },
      { kind: 'rule', text: t('study:gulika.rule') },
    ];
  },
};
