import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import type { PersonalChange } from '@/lib/domain/readings/personal';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeChange, formatChangeDate } from '@/lib/features/for-you/change-text';
import { useToday } from '@/lib/features/for-you/use-today';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FactorRow } from './FactorRow';

interface Props {
  title: string;
  changes: PersonalChange[];
  profileChart: ProfileChart;
}

export function ChangeList({ title, changes, profileChart }: Props): ReactElement | null {
  const locale = useLocale();
  const { today } = useToday();
  if (changes.length === 0) return null;

  function renderChange(change: PersonalChange): ReactElement {
    const { title: label, detail } = describeChange(change, locale);
    return (
      <FactorRow
        key={`${change.factor.kind}-${change.instant.getTime()}`}
        factor={change.factor}
        profileId={profileChart.profile.id}
        label={label}
        description={`${formatChangeDate(change, profileChart, today, locale)}\n${detail}`}
      />
    );
  }

  return <RowGroup title={title}>{changes.map(renderChange)}</RowGroup>;
}
