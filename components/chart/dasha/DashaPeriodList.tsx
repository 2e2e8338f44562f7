import type { ReactElement } from 'react';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { RowGroup } from '@/components/ui/RowGroup';
import { type DashaTimeline, listDashaPeriods } from '@/lib/domain/astrology';
import { describeDashaBalance } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DashaPeriodRow } from './DashaPeriodRow';

interface Props {
  profileChart: ProfileChart;
  timeline: DashaTimeline;
  now: Date;
  title: string;
}

export function DashaPeriodList({ profileChart, timeline, now, title }: Props): ReactElement {
  const locale = useLocale();
  const balance = describeDashaBalance(timeline, locale);
  const periodProps = { profileChart, timeline, now };
  return (
    <>
      <RowGroup key={timeline.system.id} title={title}>
        {listDashaPeriods(timeline).map((period) => (
          <DashaPeriodRow key={period.startOffset} {...periodProps} period={period} />
        ))}
      </RowGroup>
      {balance !== null && (
        <LabeledValue
          label={<GlossaryTerm term="dasha-balance" variant="muted" />}
          value={balance}
        />
      )}
    </>
  );
}
