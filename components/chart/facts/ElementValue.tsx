import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHouse, getPointPosition, NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology';
import type { DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { getHouseId, type TermId } from '@/lib/features/glossary/term-ids';

import { UncertainText } from '../UncertainText';

export type PlacementElement = 'sign' | 'nakshatra' | 'pada' | 'house' | 'motion';

interface Props {
  profileChart: ProfileChart;
  row: DetailsRow;
  element: PlacementElement;
  className?: string;
}

/** One element of a placement. It opens its definition, or its candidates when uncertain. */
export function ElementValue({
  profileChart,
  row,
  element,
  className,
}: Props): ReactElement | null {
  const { t } = useTranslation('chart');
  const uncertain = row[element];
  if (!uncertain) return null;

  const { chart } = profileChart.chartWindow;
  const { sign, nakshatra } = getPointPosition(chart, row.point);
  const terms: Partial<Record<PlacementElement, TermId>> = {
    sign: SIGN_IDS[sign],
    nakshatra: NAKSHATRA_IDS[nakshatra],
    house: getHouseId(getHouse(sign, chart.ascendant.sign)),
  };
  return (
    <UncertainText
      profileChart={profileChart}
      subject={t(`subjects.${element}`, { name: row.name })}
      uncertain={uncertain}
      term={terms[element]}
      className={className}
    />
  );
}
