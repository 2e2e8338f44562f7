import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChartSectionView } from '@/components/chart/section/ChartSectionView';
import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { Text } from '@/components/ui/Text';
import { findSectionEntry } from '@/lib/features/analysis/study-entries';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartStudyScreen } from './ChartStudyScreen';

export function StudySectionScreen(): ReactElement {
  const locale = useLocale();
  const entry = findSectionEntry(useLocalSearchParams().id);
  if (!entry) return <UnknownRouteScreen />;

  const { section, terms } = entry;
  return (
    <ChartStudyScreen title={section.getTitle(locale)} terms={terms}>
      {(profileChart) => (
        <>
          {section.getDescription && <Text>{section.getDescription(locale)}</Text>}
          <ChartSectionView section={section} profileChart={profileChart} />
        </>
      )}
    </ChartStudyScreen>
  );
}
