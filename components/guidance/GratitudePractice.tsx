import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { blockSecondTap } from '@/components/ui/double-tap';
import { selectInRotation } from '@/lib/domain/readings/rotation';
import { getFirstPromptIndex, PROMPTS_PER_ROUND } from '@/lib/features/guidance/gratitude-round';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';

import { FeaturedPrompt } from './FeaturedPrompt';
import { PromptActions } from './PromptActions';

interface Props {
  prompts: string[];
  /** A prompt opened from Saved or Journal, which starts the first round. */
  linkedPromptNumber: number | undefined;
}

export function GratitudePractice({ prompts, linkedPromptNumber }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const today = useDeviceDate();
  const [firstIndex, setFirstIndex] = useState(
    linkedPromptNumber ? linkedPromptNumber - 1 : getFirstPromptIndex(today),
  );
  const [answerCount, setAnswerCount] = useState(0);
  const isComplete = answerCount === PROMPTS_PER_ROUND;

  function showNextCard(): void {
    blockSecondTap();
    if (isComplete) setFirstIndex(firstIndex + PROMPTS_PER_ROUND);
    setAnswerCount(isComplete ? 0 : answerCount + 1);
  }

  const prompt = selectInRotation(prompts, firstIndex + answerCount);
  const progress = t('gratitude.progress', { number: answerCount + 1, total: PROMPTS_PER_ROUND });
  return (
    <>
      <FeaturedPrompt
        label={isComplete ? t('gratitude.completeTitle') : progress}
        text={isComplete ? t('gratitude.complete') : prompt}
      />
      {!isComplete && (
        <PromptActions
          path="/practice/gratitude"
          subject={t('practices.gratitude.title')}
          number={prompts.indexOf(prompt) + 1}
          text={prompt}
        />
      )}
      {/* One button serves both states, so that it keeps the focus when the round ends. */}
      <Button
        variant={isComplete ? 'secondary' : 'primary'}
        label={t(isComplete ? 'gratitude.more' : 'gratitude.next')}
        onPress={showNextCard}
      />
    </>
  );
}
