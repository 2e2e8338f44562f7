import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { SharePictureButton } from '@/components/picture/SharePictureButton';
import { Text } from '@/components/ui/Text';
import type { PortraitFeature } from '@/lib/domain/readings/portrait';
import { describeFeature } from '@/lib/features/interpretations/portrait-text';
import { describeSunSigns } from '@/lib/features/interpretations/sun-signs-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { FeatureProps } from './FeatureReason';

interface Props extends Omit<FeatureProps, 'feature'> {
  features: PortraitFeature[];
}

function PortraitPicture({
  features,
  profileChart: { chartWindow },
  passages,
}: Props): ReactElement {
  const locale = useLocale();
  const { title, comparison } = describeSunSigns(chartWindow, locale);
  return (
    <>
      <View>
        <Text variant="display">{title}</Text>
        <Text variant="muted">{comparison}</Text>
      </View>
      {features.map((feature) => {
        const line = describeFeature(feature, { chartWindow, passages, locale });
        return (
          <View key={feature.body} className="flex-row gap-3 border-t border-border pt-3">
            <BodyGlyph body={feature.body} size={28} />
            <View className="flex-1">
              <Text variant="subheading">{line.headline}</Text>
              <Text>{line.text}</Text>
              <Text variant="caption">{line.caption}</Text>
            </View>
          </View>
        );
      })}
    </>
  );
}

export function SharePortraitButton(props: Props): ReactElement {
  const { t } = useLocale();
  const { profile } = props.profileChart;
  return (
    <SharePictureButton
      isOnHero
      isEditorial
      subject={t('interpretations:portrait.title')}
      headline={profile.name}
      profiles={[profile]}
    >
      <PortraitPicture {...props} />
    </SharePictureButton>
  );
}
