import type { ReactElement, ReactNode } from 'react';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { TermId } from '@/lib/features/glossary/term-ids';

interface Props {
  title: string;
  terms: TermId[];
  children: (profileChart: ProfileChart) => ReactNode;
}

/** A screen that applies one classical technique to the active profile's chart. */
export function ChartStudyScreen({ title, terms, children }: Props): ReactElement {
  return (
    <DetailFrame title={title}>
      <Screen width="page">
        <ActiveChartContent>
          {(profileChart) => (
            <>
              <Text variant="label" className="-mb-1 text-muted">
                {profileChart.profile.name}
              </Text>
              <DeferredMount fallback={<Skeleton height={480} />}>
                {children(profileChart)}
              </DeferredMount>
            </>
          )}
        </ActiveChartContent>
        <GlossaryLinks terms={terms} />
      </Screen>
    </DetailFrame>
  );
}
