import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatSubjectElement } from '@/lib/interpretations/subject-labels';
import type { PassagesModule } from '@/lib/interpretations/use-passages';
import { getSubjectId, type InterpretationSubject } from '@/lib/readings/interpretations';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

import { InterpretationCard } from './InterpretationCard';

interface Props {
  /** Every value that one element of the chart may have. At least one. */
  subjects: InterpretationSubject[];
  passages: PassagesModule;
  /** Shown above the cards, beside `chip`, when there are several. */
  explanation: string;
  chip?: ReactNode;
}

/** One card for each candidate, as cells of an `InterpretationSection`. */
export function CandidateCards({ subjects, passages, explanation, chip }: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const element = formatSubjectElement(subjects[0], useAstrologyNames());
  const isUncertain = subjects.length > 1;
  return (
    <>
      {isUncertain && (
        <View className="w-full flex-row items-center gap-2 rounded-card border border-border bg-actionTint py-2 pl-4 pr-2">
          <View className="flex-1">
            <Text variant="label">{t('uncertain.title', { element })}</Text>
            <Text>{explanation}</Text>
          </View>
          {chip}
        </View>
      )}
      {subjects.map((subject) => (
        <InterpretationCard
          key={getSubjectId(subject)}
          subject={subject}
          passages={passages}
          isCandidate={isUncertain}
          className="md:grow md:basis-2/5"
        />
      ))}
    </>
  );
}
