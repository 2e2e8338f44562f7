import type { ReactElement, ReactNode } from 'react';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { MethodCaption } from '@/components/chart/MethodCaption';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';

import { RuleNote } from './RuleNote';

interface Props {
  title: string;
  rule: string;
  terms: TermId[];
  children: (profileChart: ProfileChart) => ReactNode;
}

/** A screen that applies one classical technique to the active profile's chart. */
export function ChartStudyScreen({ title, rule, terms, children }: Props): ReactElement {
  const profile = useActiveProfile().data;
  return (
    <Screen width="page">
      <ScreenTitle title={title} subtitle={profile?.name} />
      <ActiveChartContent>
        {(profileChart) => (
          <>
            {children(profileChart)}
            <MethodCaption options={profileChart.chartWindow.options} />
          </>
        )}
      </ActiveChartContent>
      {profile && <RuleNote rule={rule} />}
      <GlossaryLinks terms={terms} />
    </Screen>
  );
}
