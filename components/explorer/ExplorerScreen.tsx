import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveChartContent } from '@/components/chart/ActiveChartContent';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { openRoute } from '@/components/navigation/open-route';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isExactWindow } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';

import { BirthTimeExplorer } from './BirthTimeExplorer';

export function ExplorerScreen(): ReactElement {
  const { t } = useTranslation('explorer');

  function renderContent(profileChart: ProfileChart): ReactElement {
    const { id, updatedAt } = profileChart.profile;
    if (!isExactWindow(profileChart.chartWindow)) {
      // The key resets the slider when the birth window changes.
      return <BirthTimeExplorer key={`${id}-${updatedAt}`} profileChart={profileChart} />;
    }
    return (
      <EmptyState
        icon="time-outline"
        title={t('exact.title')}
        message={t('exact.message')}
        action={{ label: t('exact.action'), onPress: () => openRoute(`/profile/${id}`) }}
      />
    );
  }

  return (
    <DetailFrame title={t('title')}>
      <Screen width="page">
        <ActiveChartContent>{renderContent}</ActiveChartContent>
      </Screen>
    </DetailFrame>
  );
}
