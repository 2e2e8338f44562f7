import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { Screen } from '@/components/ui/Screen';
import type { ProfileChart } from '@/lib/features/chart/types';

import { BirthTimeExplorer } from './BirthTimeExplorer';

function renderExplorer(profileChart: ProfileChart): ReactElement {
  const { id, updatedAt } = profileChart.profile;
  // The key resets the slider when the birth window changes.
  return <BirthTimeExplorer key={`${id}-${updatedAt}`} profileChart={profileChart} />;
}

export function ExplorerScreen(): ReactElement {
  const { t } = useTranslation('explorer');
  return (
    <DetailFrame title={t('title')}>
      <Screen width="page">
        <ActiveChartContent>{renderExplorer}</ActiveChartContent>
      </Screen>
    </DetailFrame>
  );
}
