import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArticleLink } from '@/components/glossary/ArticleLink';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { Text } from '@/components/ui/Text';
import { listSubjectsOfPoint } from '@/lib/domain/readings/interpretations';
import type { PortraitFeature } from '@/lib/domain/readings/portrait';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Passages } from '@/lib/features/interpretations/passages';
import {
  describeSelection,
  describeTraits,
  listTraitTerms,
} from '@/lib/features/interpretations/portrait-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { InterpretationLinks } from '../InterpretationLinks';

export interface FeatureProps {
  feature: PortraitFeature;
  profileChart: ProfileChart;
  passages: Passages;
}

/** Each trait of a feature with the placement behind it, and why the feature was selected. */
export function FeatureReason({ feature, profileChart, passages }: FeatureProps): ReactElement {
  const locale = useLocale();
  const { profile, chartWindow } = profileChart;
  const traits = describeTraits(feature, { chartWindow, passages, locale });
  return (
    <>
      {traits.map(({ headline, text, reason }) => (
        <View key={headline}>
          <Text variant="subheading">{headline}</Text>
          <Text>{text}</Text>
          <Text variant="muted" className="text-accent">
            {reason}
          </Text>
        </View>
      ))}
      <View className="rounded-control bg-stripe px-3 pt-3">
        <Text variant="muted">{describeSelection(feature, locale)}</Text>
        <ArticleLink
          article="chart-portrait"
          label={locale.t('interpretations:portrait.ruleLink')}
        />
      </View>
      <InterpretationLinks
        profileId={profile.id}
        subjects={listSubjectsOfPoint(chartWindow, feature.body)}
      />
      <GlossaryLinks terms={[feature.body, ...listTraitTerms(feature)]} />
    </>
  );
}
