import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { parseIfValid } from '@/lib/contract/parse-input';
import type { GuidanceTopic, PeriodNotes } from '@/lib/features/guidance/guidance-content';
import { topicParamsSchema } from '@/lib/features/guidance/guidance-params';
import { useContent } from '@/lib/platform/query/use-content';

import { FeaturedPrompt } from './FeaturedPrompt';
import { IntroductionCard } from './IntroductionCard';
import { PromptActions } from './PromptActions';
import { PromptList } from './PromptList';
import { TopicReading } from './TopicReading';

interface TopicSectionsProps {
  topic: GuidanceTopic;
  periodNotes: PeriodNotes;
  path: string;
  title: string;
  linkedPromptNumber: number | undefined;
}

function TopicSections({
  topic,
  periodNotes,
  path,
  title,
  linkedPromptNumber,
}: TopicSectionsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const linkedPrompt = linkedPromptNumber && topic.prompts[linkedPromptNumber - 1];
  return (
    <>
      {linkedPrompt ? (
        <View>
          <FeaturedPrompt label={t('savedPrompt')} text={linkedPrompt} />
          <PromptActions
            path={path}
            subject={title}
            number={linkedPromptNumber}
            text={linkedPrompt}
          />
        </View>
      ) : null}
      <TopicReading houses={topic.houses} periodNotes={periodNotes} />
      <IntroductionCard
        path={path}
        title={title}
        paragraphs={[topic.introduction]}
        label={
          <Text variant="eyebrow" role="heading" aria-level={2} className="shrink">
            {t('aboutTopic')}
          </Text>
        }
      />
      <PromptList path={path} subject={title} prompts={topic.prompts} />
      <GlossaryLinks terms={['house-ruler', 'mahadasha', 'antardasha']} />
    </>
  );
}

export function GuidanceTopicScreen(): ReactElement {
  const { t } = useTranslation('guidance');
  const params = parseIfValid(topicParamsSchema, useLocalSearchParams());
  const content = useContent('guidance');
  if (!params) return <UnknownRouteScreen />;
  const title = t(`topics.${params.topic}.title`);
  return (
    <DetailFrame title={title}>
      <Screen width="column">
        <QueryContent query={content}>
          {({ topics, periodNotes }) => (
            <TopicSections
              topic={topics[params.topic]}
              periodNotes={periodNotes[params.topic]}
              path={`/guidance/${params.topic}`}
              title={title}
              linkedPromptNumber={params.prompt}
            />
          )}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
