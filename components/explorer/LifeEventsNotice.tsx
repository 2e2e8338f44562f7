import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddEventButton } from '@/components/journal/AddEventButton';
import { Notice } from '@/components/ui/Notice';
import type { ProfileChart } from '@/lib/features/chart/types';

interface Props {
  profileChart: ProfileChart;
  hasEvents: boolean;
}

/** Explains the tracks of life events, or why there are none. */
export function LifeEventsNotice({ profileChart, hasEvents }: Props): ReactElement | null {
  const { t } = useTranslation('explorer');
  if (!profileChart.dashas) {
    return hasEvents ? <Notice icon="flag-outline" message={t('events.hidden')} /> : null;
  }
  return (
    <Notice icon="flag-outline" message={t(hasEvents ? 'events.note' : 'events.invitation')}>
      <AddEventButton
        profileId={profileChart.profile.id}
        variant="plain"
        className="-my-2 ml-5 max-w-full self-start"
      />
    </Notice>
  );
}
