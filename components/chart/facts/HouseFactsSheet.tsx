import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { buildHouseFacts } from '@/lib/chart/house-facts';
import type { ProfileChart } from '@/lib/chart/types';
import { getHouseId } from '@/lib/learn/ids';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

import { ChartFactLine } from './ChartFactLine';
import { TermIntroduction } from './TermIntroduction';

interface Props {
  profileChart: ProfileChart;
  house: number;
  onClose: () => void;
}

export function HouseFactsSheet({ profileChart, house, onClose }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const names = useAstrologyNames();
  const title = names.getHouseName(house);
  return (
    <Sheet title={title} onClose={onClose}>
      <TermIntroduction term={getHouseId(house)}>
        <Text variant="label" className="pt-[2px] text-accent">
          {house}
        </Text>
      </TermIntroduction>
      <View>
        {buildHouseFacts(profileChart.window, house, names).map((fact) => (
          <ChartFactLine
            key={fact.label}
            {...fact}
            profileChart={profileChart}
            subject={t('facts.houseSubject', { house: title, fact: fact.label })}
          />
        ))}
      </View>
    </Sheet>
  );
}
