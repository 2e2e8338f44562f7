import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { openRoute } from '@/components/navigation/open-route';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { parseIfValid } from '@/lib/contract/parse-input';
import { findFactorById, type PersonalContext } from '@/lib/domain/readings/personal';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useProfileChart } from '@/lib/features/chart/use-profile-chart';
import { passageParamsSchema } from '@/lib/features/for-you/passage-params';
import { usePersonalContext } from '@/lib/features/for-you/use-personal-context';
import { useToday } from '@/lib/features/for-you/use-today';
import { useBirthProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useContent } from '@/lib/platform/query/use-content';

import { FactorCard } from './FactorCard';

const SKELETON_HEIGHT = 480;

function MissingPassage(): ReactElement {
  const { t } = useTranslation('forYou', { keyPrefix: 'missing' });
  return (
    <EmptyState
      icon="compass-outline"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => openRoute('/horoscope?period=for-you') }}
    />
  );
}

interface PassageProps {
  id: string;
  instant: Date;
  profileChart: ProfileChart;
}

function Passage({ id, instant, profileChart }: PassageProps): ReactElement {
  const { t } = useTranslation('forYou');
  const contextQuery = usePersonalContext(profileChart, { from: instant, to: instant });
  const passagesQuery = useContent('forYou');

  function renderFactor(context: PersonalContext): ReactElement {
    const factor = findFactorById(context, id, instant);
    if (!factor) return <MissingPassage />;
    return (
      <>
        <QueryContent query={passagesQuery} skeletonHeight={SKELETON_HEIGHT}>
          {(passages) => (
            <FactorCard hasHero factor={factor} profileChart={profileChart} passages={passages} />
          )}
        </QueryContent>
        <Text variant="caption">{t('notes.attribution')}</Text>
      </>
    );
  }

  return (
    <QueryContent query={contextQuery} skeletonHeight={SKELETON_HEIGHT}>
      {renderFactor}
    </QueryContent>
  );
}

/** One factor of any profile, at any date. Rows, saved items and journal answers link here. */
export function PassageScreen(): ReactElement {
  const { t } = useTranslation('horoscope');
  const { noon } = useToday();
  const params = parseIfValid(passageParamsSchema, useLocalSearchParams());
  const profileQuery = useBirthProfile(params?.profile);
  const chartQuery = useProfileChart(profileQuery.data);
  if (!params) return <UnknownRouteScreen />;

  const renderChart = (profileChart: ProfileChart | null): ReactElement =>
    profileChart ? (
      <Passage id={params.id} instant={params.date ?? noon} profileChart={profileChart} />
    ) : (
      <MissingPassage />
    );

  return (
    <DetailFrame title={t('periods.for-you')}>
      <Screen width="column">
        <QueryContent query={profileQuery} skeletonHeight={SKELETON_HEIGHT}>
          {() => (
            <QueryContent query={chartQuery} skeletonHeight={SKELETON_HEIGHT}>
              {renderChart}
            </QueryContent>
          )}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
