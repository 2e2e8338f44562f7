import type { ReactElement } from 'react';

import { createHouseSection } from '@/lib/features/chart/sections/house-section';
import type { ProfileChart } from '@/lib/features/chart/types';

import { ChartSectionView } from '../section/ChartSectionView';

interface Props {
  profileChart: ProfileChart;
  house: number;
}

/** The sign, occupants and ruler of a natal house. `profileChart` must have a birth time. */
export function HouseFactLines({ profileChart, house }: Props): ReactElement {
  const section = createHouseSection(house);
  return <ChartSectionView section={section} profileChart={profileChart} />;
}
