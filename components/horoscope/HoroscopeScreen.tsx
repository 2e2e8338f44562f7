import { useLocalSearchParams, useRoute } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdPlacement } from '@/components/ads/AdPlacement';
import { openRoute } from '@/components/navigation/open-route';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { parseIfValid } from '@/lib/contract/parse-input';
import { useActiveChart } from '@/lib/features/chart/use-profile-chart';
import { horoscopeParamsSchema } from '@/lib/features/horoscope/horoscope-params';

import { HoroscopeSections } from './HoroscopeSections';

export function HoroscopeScreen(): ReactElement {
  const { t } = useTranslation(['common', 'horoscope']);
  const params = parseIfValid(horoscopeParamsSchema, useLocalSearchParams());
  // The tab stays mounted. Every link creates a new `route.params`, even for the same reading.
  const route = useRoute();
  const activeChart = useActiveChart();
  if (!params) {
    return (
      <Screen>
        <ScreenTitle title={t('navigation.horoscope')} />
        <EmptyState
          icon="compass-outline"
          title={t('errors.notFoundTitle')}
          message={t('errors.notFoundMessage')}
          action={{
            label: t('horoscope:backToToday'),
            onPress: () => openRoute('/horoscope?period=day'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen width="page" scrollResetKey={route.params}>
      <QueryContent query={activeChart} skeletonHeight={480}>
        {(profileChart) => <HoroscopeSections params={params} profileChart={profileChart} />}
      </QueryContent>
      <AdPlacement />
      <Text variant="caption" className="max-w-column self-center px-2 pt-2 text-center">
        {t('disclaimer')}
      </Text>
    </Screen>
  );
}
