import type { ReactElement } from 'react';

import { MethodCaption } from '@/components/chart/MethodCaption';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { InterpretationLinks } from '@/components/interpretations/InterpretationLinks';
import {
  listPossibleSubjects,
  resolveMahadashaSubjects,
} from '@/lib/domain/readings/interpretations';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';

import { DashaTimelineView } from './DashaTimelineView';

export function DashaPeriodsTab({
  profileChart,
}: {
  profileChart: ProfileChart;
}): ReactElement | null {
  const now = useDeviceNoon();
  const { chartWindow, dashas } = profileChart;
  if (!dashas) return null;

  const subjects = listPossibleSubjects(resolveMahadashaSubjects(chartWindow, dashas, now));
  return (
    <>
      <DashaTimelineView profileChart={profileChart} timeline={dashas}>
        <InterpretationLinks profileId={profileChart.profile.id} subjects={subjects} />
      </DashaTimelineView>
      <MethodCaption options={chartWindow.options} />
      <GlossaryLinks terms={['dasha', 'vimshottari', 'dasha-balance', 'dasha-year']} />
    </>
  );
}
