import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { parseIfValid } from '@/lib/contract/parse-input';
import type { Practices } from '@/lib/features/guidance/guidance-content';
import { practiceParamsSchema, type PracticeId } from '@/lib/features/guidance/guidance-params';
import { useContent } from '@/lib/platform/query/use-content';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { BreathingPractice } from './BreathingPractice';
import { GratitudePractice } from './GratitudePractice';
import { IntroductionCard } from './IntroductionCard';
import { MantraPractice } from './MantraPractice';
import { PracticesSwitch } from './PracticesSwitch';

interface ExerciseProps {
  id: PracticeId;
  practices: Practices;
  linkedPromptNumber: number | undefined;
}

function PracticeExercise({ id, practices, linkedPromptNumber }: ExerciseProps): ReactElement {
  switch (id) {
    case 'breathing':
      return <BreathingPractice />;
    case 'gratitude':
      return (
        <GratitudePractice
          prompts={practices.gratitude.prompts}
          linkedPromptNumber={linkedPromptNumber}
        />
      );
    case 'mantra':
      return <MantraPractice mantra={practices.mantra} />;
  }
}

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation('guidance');
  const params = parseIfValid(practiceParamsSchema, useLocalSearchParams());
  const practicesOn = useSettings((settings) => settings.practicesOn);
  const content = useContent('guidance');
  if (!params) return <UnknownRouteScreen />;
  const { id, prompt } = params;
  const title = t(`practices.${id}.title`);
  return (
    <DetailFrame title={title}>
      <Screen width="column">
        {practicesOn ? (
          <QueryContent query={content}>
            {({ practices }) => (
              <>
                <PracticeExercise id={id} practices={practices} linkedPromptNumber={prompt} />
                <Text variant="eyebrow" role="heading" aria-level={2} className="-mb-1 pt-2">
                  {t('aboutPractice')}
                </Text>
                <IntroductionCard
                  path={`/practice/${id}`}
                  title={title}
                  paragraphs={practices[id].introduction}
                  label={<SourceBadge source="editorial" />}
                />
              </>
            )}
          </QueryContent>
        ) : (
          <>
            <Text variant="prose">{t('practicesOff')}</Text>
            <RowGroup>
              <PracticesSwitch />
            </RowGroup>
          </>
        )}
      </Screen>
    </DetailFrame>
  );
}
