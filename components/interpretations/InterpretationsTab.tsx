import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import {
  resolveHouseSubjects,
  resolveLeadingSubjects,
  resolveMahadashaSubjects,
  resolveSignSubjects,
} from '@/lib/domain/readings/interpretations';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useContent } from '@/lib/platform/query/use-content';

import { InterpretationSection, type SectionContent } from './InterpretationSection';

const GLOSSARY_TERMS = ['editorial', 'nakshatra', 'sign-ruler', 'exalted', 'debilitated'] as const;

export function InterpretationsTab({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('interpretations');
  const passagesQuery = useContent('interpretations');
  const now = useDeviceNoon();
  const { profile, chartWindow, dashas } = profileChart;
  const sections: SectionContent[] = [
    { title: t('sections.leading'), placements: resolveLeadingSubjects(chartWindow) },
    {
      title: t('sections.mahadasha'),
      placements: resolveMahadashaSubjects(chartWindow, dashas, now),
    },
    {
      title: t('sections.signs'),
      introduction: t('introductions.signs'),
      placements: resolveSignSubjects(chartWindow),
    },
    {
      title: t('sections.houses'),
      introduction: t('introductions.houses'),
      placements: resolveHouseSubjects(chartWindow),
      // An uncertain ascendant gives each of the nine bodies two or more candidate houses.
      areCandidatesCollapsed: true,
    },
  ];

  return (
    <QueryContent query={passagesQuery} skeletonHeight={320}>
      {(passages) => (
        <View className="gap-6">
          {sections.map((section) => (
            <InterpretationSection
              key={section.title}
              section={section}
              profileChart={profileChart}
              passages={passages}
            />
          ))}
          {!chartWindow.hasBirthTime && (
            <MissingBirthTimeNotice profileId={profile.id} message={t('housesHidden')} />
          )}
          <Text variant="muted">{t('closing')}</Text>
          <GlossaryLinks terms={GLOSSARY_TERMS} />
        </View>
      )}
    </QueryContent>
  );
}
