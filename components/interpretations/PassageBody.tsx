import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerControl } from '@/components/journal/AnswerControl';
import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { SaveToggle } from '@/components/saved/SaveToggle';
import { QuestionText } from '@/components/ui/QuestionText';
import { Text } from '@/components/ui/Text';
import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';
import { getPassage, type Passages } from '@/lib/features/interpretations/passages';
import {
  formatQualifiedTitle,
  formatSubjectTitle,
} from '@/lib/features/interpretations/subject-labels';
import { buildSubjectPath } from '@/lib/features/interpretations/subject-path';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AskButton } from './AskButton';

export interface PassageProps {
  subject: InterpretationSubject;
  passages: Passages;
  /** True when the birth time allows other subjects for the same placement. */
  isCandidate: boolean;
  /** Whose chart has the subject. `name` is absent once the profile is deleted or hidden. */
  profile?: { id: string; name?: string };
}

/** A passage's text, question and actions. The caller renders its headline. */
export function PassageBody({
  subject,
  passages,
  isCandidate,
  profile,
}: PassageProps): ReactElement {
  const { t } = useTranslation('interpretations');
  const locale = useLocale();
  const title = formatSubjectTitle(subject, locale);
  const qualifiedTitle = formatQualifiedTitle({ subject, isCertain: !isCandidate }, locale);
  const { headline, text, question } = getPassage(subject, passages);
  const refId = buildSubjectPath(subject, { profileId: profile?.id, isCandidate });
  const savedTitle = profile?.name
    ? t('savedTitle', { title: qualifiedTitle, name: profile.name })
    : qualifiedTitle;

  return (
    <>
      <Text variant="prose" selectable>
        {text}
      </Text>
      <QuestionText question={question} />
      <View className="mt-auto">
        <AnswerControl refId={refId} title={savedTitle} question={question}>
          <SaveToggle
            item={{
              sourceType: 'editorial',
              refId,
              title: savedTitle,
              text: `${text} ${question}`,
            }}
          />
          <AskButton
            title={title}
            draft={t(isCandidate ? 'ask.possibleDraft' : 'ask.draft', { title })}
          />
          <SharePassageButton
            subject={qualifiedTitle}
            headline={headline}
            text={text}
            question={question}
          />
        </AnswerControl>
      </View>
    </>
  );
}
