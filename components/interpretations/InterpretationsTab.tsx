import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { ProfileChart } from '@/lib/chart/types';
import { usePassages } from '@/lib/interpretations/use-passages';
import {
  listMahadashaSubjects,
  resolveHouseSubjects,
  resolveLeadingSubjects,
  resolveSignSubjects,
} from '@/lib/readings/interpretations';

import { CandidateCards } from './CandidateCards';
import { InterpretationSection } from './InterpretationSection';
import { PlacementCards } from './PlacementCards';

const GLOSSARY_TERMS = ['editorial', 'nakshatra', 'sign-ruler', 'exalted', 'debilitated'] as const;

export function InterpretationsTab({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('interpretations');
  const passagesQuery = usePassages();
  const { window, dashas } = profileChart;
  const mahadashas = listMahadashaSubjects(dashas, new Date());

  return (
    <QueryContent query={passagesQuery} skeletonHeight={320}>
      {(passages) => (
        <View className="gap-6">
          <InterpretationSection title={t('sections.leading')}>
            <PlacementCards
              profileChart={profileChart}
              placements={resolveLeadingSubjects(window)}
              passages={passages}
            />
          </InterpretationSection>
          {mahadashas.length > 0 && (
            <InterpretationSection title={t('sections.mahadasha')}>
              <CandidateCards
                subjects={mahadashas}
                passages={passages}
                explanation={t('uncertain.mahadasha')}
              />
            </InterpretationSection>
          )}
          <InterpretationSection
            title={t('sections.signs')}
            introduction={t('introductions.signs')}
          >
            <PlacementCards
              profileChart={profileChart}
              placements={resolveSignSubjects(window)}
              passages={passages}
            />
          </InterpretationSection>
          {window.hasBirthTime ? (
            <InterpretationSection
              title={t('sections.houses')}
              introduction={t('introductions.houses')}
            >
              <PlacementCards
                profileChart={profileChart}
                placements={resolveHouseSubjects(window)}
                passages={passages}
              />
            </InterpretationSection>
          ) : (
            <Notice icon="time-outline" message={t('housesHidden')} />
          )}
          <Text variant="muted">{t('closing')}</Text>
          <GlossaryLinks terms={GLOSSARY_TERMS} />
        </View>
      )}
    </QueryContent>
  );
}
