import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Uncertain } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';

import { CandidateList } from './CandidateList';
import { UncertaintyMark } from './UncertaintyMark';
import { ValueButton } from './ValueButton';

export interface UncertainValueProps {
  profileChart: ProfileChart;
  /** What the value is, for example "Moon’s nakshatra". */
  subject: string;
  uncertain: Uncertain<string>;
}

/** A "?" that opens the candidates; nothing for a certain value. `children` join its target. */
export function UncertaintyChip({
  profileChart,
  subject,
  uncertain,
  children,
}: PropsWithChildren<UncertainValueProps>): ReactElement | null {
  const { t } = useTranslation('chart');
  if (uncertain.certain) return null;

  const labelKey = children ? 'uncertainty.chipWithValue' : 'uncertainty.chip';
  return (
    <ValueButton
      label={t(labelKey, { subject, value: uncertain.value })}
      sheetTitle={subject}
      sheetContent={<CandidateList profileChart={profileChart} uncertain={uncertain} />}
      className={children ? undefined : 'items-center'}
    >
      <UncertaintyMark>{children}</UncertaintyMark>
    </ValueButton>
  );
}
