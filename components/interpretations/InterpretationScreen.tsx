import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { findSubject } from '@/lib/domain/readings/interpretations';
import { getSubjectTerm } from '@/lib/features/interpretations/subject-term';
import { useContent } from '@/lib/platform/query/use-content';

import { InterpretationCard } from './InterpretationCard';

/** One card on its own. Saved links here, because the active profile may have changed since. */
export function InterpretationScreen(): ReactElement {
  const { t } = useTranslation('interpretations');
  const { id } = useLocalSearchParams<{ id: string }>();
  const passagesQuery = useContent('interpretations');
  const subject = findSubject(id);
  if (!subject) return <UnknownRouteScreen />;

  return (
    <DetailFrame title={t('screenTitle')}>
      <Screen width="column">
        <QueryContent query={passagesQuery} skeletonHeight={320}>
          {(passages) => (
            <InterpretationCard subject={subject} passages={passages} headingLevel={2} />
          )}
        </QueryContent>
        <GlossaryLinks terms={[subject.point, getSubjectTerm(subject)]} />
      </Screen>
    </DetailFrame>
  );
}
