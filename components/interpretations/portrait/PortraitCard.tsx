import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { selectPortraitFeatures } from '@/lib/domain/readings/portrait';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Passages } from '@/lib/features/interpretations/passages';
import { describePortraitRule } from '@/lib/features/interpretations/portrait-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FeatureRow } from './FeatureRow';
import { SharePortraitButton } from './SharePortraitButton';
import { SunSignsRow } from './SunSignsRow';

interface Props {
  profileChart: ProfileChart;
  passages: Passages;
}

export function PortraitCard({ profileChart, passages }: Props): ReactElement {
  const locale = useLocale();
  const { chartWindow } = profileChart;
  const features = selectPortraitFeatures(chartWindow);
  return (
    <GradientCard contentClassName="gap-0 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="eyebrow" role="heading" aria-level={2} className="text-onHeroAccent">
          {locale.t('interpretations:portrait.title')}
        </Text>
        <View className="z-10 -my-2.5 -mr-3 flex-row items-center">
          <SourceBadge source="editorial" />
          <SharePortraitButton
            features={features}
            profileChart={profileChart}
            passages={passages}
          />
        </View>
      </View>
      <SunSignsRow profileChart={profileChart} />
      <View className="md:flex-row md:gap-6">
        {features.map((feature) => (
          <FeatureRow
            key={feature.body}
            feature={feature}
            profileChart={profileChart}
            passages={passages}
          />
        ))}
      </View>
      <Text variant="caption" className="pt-1 text-onHero">
        {describePortraitRule(chartWindow, locale)}
      </Text>
    </GradientCard>
  );
}
