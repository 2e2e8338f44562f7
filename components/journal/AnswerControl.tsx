import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useHasStoredDraft } from '@/lib/features/journal/draft-store';
import {
  createAnswerDraft,
  createEditDraft,
  type EntryDraft,
} from '@/lib/features/journal/entry-draft';
import type { JournalPrompt } from '@/lib/features/journal/journal-entry';
import { useLatestAnswer } from '@/lib/features/journal/use-latest-answer';

import { AnswerPreview } from './AnswerPreview';
import { EntrySheet } from './EntrySheet';

interface Props extends JournalPrompt, PropsWithChildren {
  /** True inside a `GradientCard`. */
  isOnHero?: boolean;
}

/**
 * The latest answer to a question, and the button that writes one. The caller shows the question.
 * `children` are the card's other actions, which share the button's row or wrap as a group.
 */
export function AnswerControl({ isOnHero, children, ...prompt }: Props): ReactElement {
  const { t } = useTranslation('journal');
  const { data: answer } = useLatestAnswer(prompt.refId);
  const newDraft = createAnswerDraft(prompt);
  const hasStoredDraft = useHasStoredDraft(newDraft);
  const [openDraft, setOpenDraft] = useState<EntryDraft | null>(null);
  const writeAction = answer ? 'writeAgain' : 'write';
  const label = t(`answer.${hasStoredDraft ? 'resume' : writeAction}`);
  return (
    <View>
      {answer && (
        <AnswerPreview answer={answer} onPress={() => setOpenDraft(createEditDraft(answer))} />
      )}
      <View className="-mx-2 flex-row flex-wrap items-center">
        <Button
          variant={isOnHero ? 'onHero' : 'plain'}
          className="max-w-full"
          icon="create-outline"
          label={label}
          aria-label={t('answer.accessibleLabel', { label, question: prompt.question })}
          onPress={() => setOpenDraft(newDraft)}
        />
        <View className="ml-auto max-w-full flex-row flex-wrap items-center">{children}</View>
      </View>
      {openDraft && <EntrySheet initialDraft={openDraft} onClose={() => setOpenDraft(null)} />}
    </View>
  );
}
