import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnLink } from '@/components/navigation/ReturnLink';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';

import { ActiveChartContent } from './ActiveChartContent';
import { BirthChartTabs } from './BirthChartTabs';
import { BirthChartTitle } from './BirthChartTitle';

export function BirthChartScreen(): ReactElement {
  const { t } = useTranslation();
  const hasNoProfile = useActiveProfile().data === null;
  return (
    <Screen width="page">
      <ReturnLink />
      {hasNoProfile && <ScreenTitle title={t('navigation.chart')} />}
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
