import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoldedRowGroup } from '@/components/ui/FoldedRowGroup';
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

  return (
    <FoldedRowGroup
      title={t('promptsTitle')}
      initialRowCount={INITIAL_PROMPT_COUNT}
      moreLabel={t('morePrompts')}
    >
      {prompts.map((prompt, index) => (
        <View key={prompt} className="px-4 pt-3">
          <Text variant="prose">{prompt}</Text>
          <PromptActions {...topicProps} number={index + 1} text={prompt} />
        </View>
      ))}
    </FoldedRowGroup>
  );
}
