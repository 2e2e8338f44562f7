import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RevealButton } from '@/components/ui/RevealButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

import { PromptActions } from './PromptActions';

const INITIAL_PROMPT_COUNT = 3;

interface Props {
  path: string;
  subject: string;
  prompts: string[];
}

export function PromptList({ prompts, ...topicProps }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROMPT_COUNT);

  return (
    <>
      <RowGroup title={t('promptsTitle')}>
        {prompts.slice(0, visibleCount).map((prompt, index) => (
          <View key={prompt} className="px-4 pt-3">
            <Text variant="prose">{prompt}</Text>
            <PromptActions {...topicProps} number={index + 1} text={prompt} />
          </View>
        ))}
      </RowGroup>
      {visibleCount < prompts.length && (
        <RevealButton label={t('morePrompts')} onPress={() => setVisibleCount(prompts.length)} />
      )}
    </>
  );
}
