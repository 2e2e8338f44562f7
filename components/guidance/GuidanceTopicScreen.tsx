import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { GuidanceTopic } from '@/lib/features/guidance/guidance-content';
import { topicParamsSchema } from '@/lib/features/guidance/guidance-params';
import { useContent } from '@/lib/platform/query/use-content';

import { FeaturedPrompt } from './FeaturedPrompt';
import { IntroductionCard } from './IntroductionCard';
import { LinkedHouses } from './LinkedHouses';
import { PromptSaveToggle } from './PromptSaveToggle';

interface TopicSectionsProps {
  topic: GuidanceTopic;
  path: string;
  title: string;
  linkedPromptNumber: number | undefined;
}

function TopicSections({
  topic,
  path,
  title,
  linkedPromptNumber,
}: TopicSectionsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const linkedPrompt = linkedPromptNumber && topic.prompts[linkedPromptNumber - 1];
  return (
    <>
      {linkedPrompt ? <FeaturedPrompt label={t('savedPrompt')} text={linkedPrompt} /> : null}
      <IntroductionCard path={path} title={title} paragraphs={[topic.introduction]} />
      <LinkedHouses houses={topic.houses} />
      <RowGroup title={t('promptsTitle')}>
        {topic.prompts.map((prompt, index) => (
          <View key={prompt} className="px-4 pt-3 md:flex-row md:items-center md:gap-3 md:py-2">
            <Text variant="prose" className="md:flex-1">
              {prompt}
            </Text>
            <View className="-mr-2 self-end md:self-center">
              <PromptSaveToggle path={path} subject={title} number={index + 1} text={prompt} />
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function GuidanceTopicScreen(): ReactElement {
  const { t } = useTranslation('guidance');
  const { data: params } = topicParamsSchema.safeParse(useLocalSearchParams());
  const content = useContent('guidance');
  if (!params) return <UnknownRouteScreen />;
  const title = t(`topics.${params.topic}.title`);
  return (
    <DetailFrame title={title}>
      <Screen width="column">
        <QueryContent query={content}>
          {({ topics }) => (
            <TopicSections
              topic={topics[params.topic]}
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
