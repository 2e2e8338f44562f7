import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { useActiveChart } from '@/lib/features/chart/use-profile-chart';
import type { LinkedHouse, PeriodNotes } from '@/lib/features/guidance/guidance-content';
import { useContent } from '@/lib/platform/query/use-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartReading } from './ChartReading';

const SKELETON_HEIGHT = 480;

interface Props {
  houses: LinkedHouse[];
  periodNotes: PeriodNotes;
}

function NoProfileNotice({ houses }: Pick<Props, 'houses'>): ReactElement {
  const { t, names, formatList } = useLocale();
  const ordinals = formatList(houses.map(({ house }) => names.getOrdinal(house)));
  return (
    <Notice message={t('guidance:houses.noProfile', { houses: ordinals })}>
      <Button
        variant="secondary"
        label={t('firstProfile.action')}
        onPress={() => openRoute('/profile/new')}
      />
    </Notice>
  );
}

/** What the active chart says on a topic, or its loading, error or no-profile state. */
export function TopicReading(props: Props): ReactElement {
  const chartQuery = useActiveChart();
  const passagesQuery = useContent('interpretations');
  return (
    <QueryContent query={chartQuery} skeletonHeight={SKELETON_HEIGHT}>
      {(profileChart) =>
        profileChart ? (
          <QueryContent query={passagesQuery} skeletonHeight={SKELETON_HEIGHT}>
            {(passages) => (
              <ChartReading
                key={profileChart.profile.id}
                {...props}
                profileChart={profileChart}
                passages={passages}
              />
            )}
          </QueryContent>
        ) : (
          <>
            <NoProfileNotice houses={props.houses} />
            <View className="items-start">
              <SourceBadge source="editorial" />
            </View>
          </>
        )
      }
    </QueryContent>
  );
}
