import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildHouseFacts } from '@/lib/features/chart/house-facts';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartFactLine } from './ChartFactLine';

interface Props {
  profileChart: ProfileChart;
  house: number;
}

/** The sign, occupants and ruler of a natal house. `profileChart` must have a birth time. */
export function HouseFactLines({ profileChart, house }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  return (
    <View className="self-stretch">
      {buildHouseFacts(profileChart.chartWindow, house, locale).map((fact) => (
        <ChartFactLine
          key={fact.label}
          {...fact}
          profileChart={profileChart}
          subject={t('facts.houseSubject', {
            house: locale.names.getHouseName(house),
            fact: fact.label,
          })}
        />
      ))}
    </View>
  );
}
