import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodCaption } from '@/components/chart/MethodCaption';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { InterpretationLinks } from '@/components/interpretations/InterpretationLinks';
import { LazyLifeTimeline } from '@/components/life-timeline/LazyLifeTimeline';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Skeleton } from '@/components/ui/Skeleton';
import { clampToBirth } from '@/lib/domain/astrology';
import {
  listPossibleSubjects,
  resolveMahadashaSubjects,
} from '@/lib/domain/readings/interpretations';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';

import { DashaPeriodList } from './DashaPeriodList';
import { RunningPeriodsCard } from './RunningPeriodsCard';

export function DashaPeriodsTab({
  profileChart,
}: {
  profileChart: ProfileChart;
}): ReactElement | null {
  const { t } = useTranslation(['forYou', 'chart']);
  const now = useDeviceNoon();
  const { chartWindow, dashas } = profileChart;
  if (!dashas) return null;

  const subjects = listPossibleSubjects(resolveMahadashaSubjects(chartWindow, dashas, now));
  const periodProps = { profileChart, timeline: dashas, now: clampToBirth(now, chartWindow) };
  return (
    <>
      <LazyLifeTimeline
        title={t('timeline.title')}
        profileChart={profileChart}
        todayContent={
          <>
            <RunningPeriodsCard {...periodProps} />
            <InterpretationLinks profileId={profileChart.profile.id} subjects={subjects} />
          </>
        }
      />
      <DeferredMount fallback={<Skeleton />}>
        <DashaPeriodList {...periodProps} title={t('chart:dasha.title')} />
      </DeferredMount>
      <MethodCaption options={chartWindow.options} />
      <GlossaryLinks terms={['dasha', 'vimshottari', 'dasha-year']} />
    </>
  );
}
