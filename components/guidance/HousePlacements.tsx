import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertainText } from '@/components/chart/UncertainText';
import { Text } from '@/components/ui/Text';
import type { ProfileChart } from '@/lib/chart/types';
import { resolveHouseFacts } from '@/lib/guidance/house-facts';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

interface Props {
  profileChart: ProfileChart;
  house: number;
}

export function HousePlacements({ profileChart, house }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const names = useAstrologyNames();
  return (
    <View className="mt-2 gap-1 self-stretch border-t border-border pt-2">
      {resolveHouseFacts(profileChart.window, house, names).map(({ label, value }) => (
        <View key={label} className="flex-row items-center gap-2">
          <Text variant="muted" className="min-w-14">
            {label}
          </Text>
          <View className="flex-1">
            <UncertainText
              profileChart={profileChart}
              subject={t('houses.subject', { house: names.getHouseName(house), fact: label })}
              uncertain={value}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
