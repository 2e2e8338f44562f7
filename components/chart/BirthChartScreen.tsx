import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { ActiveChartContent } from './ActiveChartContent';
import { BirthChartTabs } from './BirthChartTabs';
import { BirthChartTitle } from './BirthChartTitle';

export function BirthChartScreen(): ReactElement {
  return (
    <Screen width="page">
      <ActiveChartContent>
        {(profileChart) => (
          <>
            <BirthChartTitle profileChart={profileChart} />
            <BirthChartTabs key={profileChart.profile.id} profileChart={profileChart} />
          </>
        )}
      </ActiveChartContent>
    </Screen>
  );
}
