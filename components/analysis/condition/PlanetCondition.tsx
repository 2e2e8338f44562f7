import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartSectionView } from '@/components/chart/section/ChartSectionView';
import { Text } from '@/components/ui/Text';
import type { Body } from '@/lib/domain/astrology';
import { createConditionSection } from '@/lib/features/analysis/condition/condition-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  body: Body;
}

export function PlanetCondition({ profileChart, body }: Props): ReactElement {
  const locale = useLocale();
  const section = createConditionSection(body);
  return (
    <View className="pt-2">
      <Text variant="eyebrow" role="heading" aria-level={3}>
        {section.getTitle(locale)}
      </Text>
      <ChartSectionView section={section} profileChart={profileChart} />
    </View>
  );
}
