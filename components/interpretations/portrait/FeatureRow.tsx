import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { describeFeature } from '@/lib/features/interpretations/portrait-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FeatureReason, type FeatureProps } from './FeatureReason';
import { ReasonButton } from './ReasonButton';

export function FeatureRow(props: FeatureProps): ReactElement {
  const locale = useLocale();
  const { feature, profileChart, passages } = props;
  const { chartWindow } = profileChart;
  const { headline, text, caption } = describeFeature(feature, { chartWindow, passages, locale });
  return (
    <View className="md:flex-1">
      <View className="h-px bg-onHero opacity-20" />
      <ReasonButton
        body={feature.body}
        headline={
          <Text variant="subheading" className="text-onHero">
            {headline}
          </Text>
        }
        sheetTitle={locale.names.getBodyName(feature.body)}
        reason={<FeatureReason {...props} />}
      >
        <Text className="text-onHero">{text}</Text>
        <Text variant="caption" className="pt-0.5 text-onHeroAccent">
          {caption}
        </Text>
      </ReasonButton>
    </View>
  );
}
