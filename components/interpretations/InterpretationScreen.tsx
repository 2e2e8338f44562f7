import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { findSubject } from '@/lib/domain/readings/interpretations';
import { useProfileChart } from '@/lib/features/chart/use-profile-chart';
import type { SubjectPathParameters } from '@/lib/features/interpretations/subject-path';
import { getSubjectTerm } from '@/lib/features/interpretations/subject-term';
import { useBirthProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useContent } from '@/lib/platform/query/use-content';

import { InterpretationCard } from './InterpretationCard';

/** One card on its own. Saved links here, because the active profile may have changed since. */
export function InterpretationScreen(): ReactElement {
  const { t } = useTranslation('interpretations');
  const { id, profile: profileId, possible } = useLocalSearchParams<SubjectPathParameters>();
  const { data: profile } = useBirthProfile(profileId);
  const { data: profileChart } = useProfileChart(profile);
  const passagesQuery = useContent('interpretations');
  const subject = findSubject(id);
  if (!subject) return <UnknownRouteScreen />;

  // A saved link can outlive the birth time that its mahadasha was calculated from.
  const isHiddenPeriod = subject.kind === 'mahadasha' && !profileChart?.dashas;
  const name = isHiddenPeriod ? undefined : profile?.name;
  const isCandidate = possible === '1';
  return (
    <DetailFrame title={t('screenTitle')}>
      <Screen width="column">
        {name !== undefined && (
          <Text variant="muted">{t(isCandidate ? 'uncertain.source' : 'source', { name })}</Text>
        )}
        <QueryContent query={passagesQuery} skeletonHeight={320}>
          {(passages) => (
            <InterpretationCard
              subject={subject}
              passages={passages}
              profile={profileId ? { id: profileId, name } : undefined}
              isCandidate={isCandidate}
              headingLevel={2}
            />
          )}
        </QueryContent>
        <Text variant="muted">{t('attribution')}</Text>
        <GlossaryLinks terms={[subject.point, getSubjectTerm(subject)]} />
      </Screen>
    </DetailFrame>
  );
}
