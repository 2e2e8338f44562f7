import {
  type ChartWindow,
  type Division,
  type DivisionPlacement,
  mapUncertain,
} from '@/lib/domain/astrology';
import { formatDegreeRange } from '@/lib/features/chart/position-text';
import type { Working } from '@/lib/features/chart/sections/chart-section';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createPositionFact } from '../working-facts';

export function buildDivisionSignWorking(
  chartWindow: ChartWindow,
  { point, part, range }: DivisionPlacement,
  division: Division,
  locale: Locale,
): Working {
  const { t } = locale;
  const partText = mapUncertain(part, ({ number, from, to }) =>
    t('divisions:working.partValue', { number, from: formatDegree(from), to: formatDegree(to) }),
  );
  return {
    facts: [
      createPositionFact(chartWindow, point, locale),
      createFact(t('divisions:working.part'), partText),
      createFact(t('divisions:working.degree', { division }), formatDegreeRange(range, locale)),
    ],
    rule: t('divisions:working.rule', { rule: t(`divisions:charts.${division}.rule`) }),
  };
}

/** `placements` are the ascendant's and the planet's. */
export function buildDivisionHouseWorking(
  placements: DivisionPlacement[],
  division: Division,
  { t, names }: Locale,
): Working {
  const facts = [...new Set(placements)].map(({ point, sign }) =>
    createFact(
      t('divisions:subjects.sign', { name: names.getBodyName(point), division }),
      mapUncertain(sign, names.getSignName),
    ),
  );
  return { facts, rule: t('divisions:working.houseRule') };
}
