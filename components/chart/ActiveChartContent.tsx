import type { ReactElement, ReactNode } from 'react';

import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { QueryContent } from '@/components/ui/QueryContent';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useActiveChart } from '@/lib/features/chart/use-profile-chart';

const SKELETON_HEIGHT = 360;

interface Props {
  children: (profileChart: ProfileChart) => ReactNode;
}

/** Renders the active profile's chart, or its loading, error or no-profile state. */
export function ActiveChartContent({ children }: Props): ReactElement {
  return (
    <QueryContent query={useActiveChart()} skeletonHeight={SKELETON_HEIGHT}>
      {(profileChart) => (profileChart ? children(profileChart) : <FirstProfilePrompt />)}
    </QueryContent>
  );
}
