import { endOfYear } from 'date-fns/endOfYear';
import { startOfYear } from 'date-fns/startOfYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/ui/QueryContent';
import { listPersonalChanges } from '@/lib/domain/readings/personal';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import { usePersonalContext } from '@/lib/features/for-you/use-personal-context';

import { ChangeList } from './ChangeList';

interface Props {
  range: TimeSpan;
  profileChart: ProfileChart;
}

/** The changes of period, return and Sade Sati in `range`. */
export function MajorChanges({ range, profileChart }: Props): ReactElement {
  const { t } = useTranslation('forYou');
  // Whole calendar years, so that stepping the date reuses the search.
  const searchSpan = { from: startOfYear(range.from), to: endOfYear(range.to) };
  return (
    <QueryContent query={usePersonalContext(profileChart, searchSpan)}>
      {(context) => (
        <ChangeList
          title={t('changes.upcomingTitle', { name: profileChart.profile.name })}
          changes={listPersonalChanges(context).filter(
            ({ kind, instant }) => kind !== 'transit' && containsInstant(range, instant),
          )}
          profileChart={profileChart}
        />
      )}
    </QueryContent>
  );
}
