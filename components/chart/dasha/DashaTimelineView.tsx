import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { clampToBirth, type DashaTimeline, listDashaPeriods } from '@/lib/domain/astrology';
import { describeDashaBalance, hasDateRanges } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DashaPeriodRow } from './DashaPeriodRow';
import { RunningPeriodsCard } from './RunningPeriodsCard';

interface Props extends PropsWithChildren {
  profileChart: ProfileChart;
  timeline: DashaTimeline;
  /** The heading of the list of periods. */
  title: string;
}

/** The periods of any dasha system. `children` follow the card of the running periods. */
export function DashaTimelineView({
  profileChart,
  timeline,
  title,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('chart');
  const balance = describeDashaBalance(timeline, useLocale());
  const now = clampToBirth(useDeviceNoon(), profileChart.chartWindow);
  const periodProps = { profileChart, timeline, now };
  return (
    <TwoColumns
      start={
        <>
          <RunningPeriodsCard {...periodProps} />
          {hasDateRanges(timeline) && <Text variant="caption">{t('dasha.rangesNote')}</Text>}
          {children}
        </>
      }
      end={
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
      }
    />
  );
}
