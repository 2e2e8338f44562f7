import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioQuestion } from '@/components/pickers/RadioQuestion';
import type { ChartFileProblem, FileBirth } from '@/lib/domain/chart-files';
import {
  AMBIGUOUS_OFFSET_CHOICES,
  DATE_ORDERS,
  WEST_POSITIVE_CHOICES,
} from '@/lib/domain/chart-files/types';
import { OFFSET_SOURCES } from '@/lib/features/chart-files/profile-draft';
import type { ChartImport } from '@/lib/features/chart-files/use-chart-import';

const QUESTIONS = [
  { id: 'dateOrder', choices: DATE_ORDERS },
  { id: 'westPositive', choices: WEST_POSITIVE_CHOICES },
  { id: 'offsetSource', choices: OFFSET_SOURCES },
  { id: 'ambiguousOffset', choices: AMBIGUOUS_OFFSET_CHOICES },
] as const;

export interface PreviewProps {
  chartImport: ChartImport;
  newBirths: FileBirth[];
  problems: ChartFileProblem[];
}

/** Each question is asked once for the whole import, and stays visible after its answer. */
export function ImportQuestions({
  chartImport,
  newBirths,
  problems,
}: PreviewProps): ReactElement[] {
  const { t } = useTranslation('chartFiles');
  const { answers, changeAnswers } = chartImport;
  const askedQuestions = QUESTIONS.filter(({ id }) =>
    id === 'offsetSource'
      ? newBirths.some(({ contradictsZone }) => contradictsZone)
      : answers[id] || problems.some(({ code }) => code === id),
  );
  return askedQuestions.map(({ id, choices }) => (
    <RadioQuestion
      key={id}
      question={t(`questions.${id}.question`)}
      reason={t(`questions.${id}.reason`)}
      options={choices.map((choice) => ({
        label: t(`answers.${choice}.label`),
        description: t(`answers.${choice}.description`),
        isChecked: answers[id] === choice,
        onPress: () => changeAnswers({ [id]: choice }),
      }))}
    />
  ));
}
