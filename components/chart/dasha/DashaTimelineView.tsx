import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoColumns } from '@/components/ui/TwoColumns';
import { clampToBirth, type DashaTimeline } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';

import { DashaPeriodList } from './DashaPeriodList';
import { RunningPeriodsCard } from './RunningPeriodsCard';

interface Props {
  profileChart: ProfileChart;
  timeline: DashaTimeline;
}

/** The periods of any dasha system. */
export function DashaTimelineView({ profileChart, timeline }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const noon = useDeviceNoon();
  const periodProps = { profileChart, timeline, now: clampToBirth(noon, profileChart.chartWindow) };
  return (
    <TwoColumns
      start={<RunningPeriodsCard {...periodProps} />}
      end={<DashaPeriodList {...periodProps} title={t('dasha.periods')} />}
    />
  );
}
