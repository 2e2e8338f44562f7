import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { UncertainText } from '@/components/chart/UncertainText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  MANGAL_ORIGINS,
  mapUncertain,
  resolveMangal,
  type MangalOrigin,
} from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface MangalValueProps {
  profileChart: ProfileChart;
  origin: MangalOrigin;
}

function MangalValue({ profileChart, origin }: MangalValueProps): ReactElement {
  const { t } = useTranslation('matching');
  const { getOrdinal } = useLocale().names;
  const mangal = resolveMangal(profileChart.chartWindow, origin);
  if (!mangal) return <Text variant="muted">{t('mangal.needsBirthTime')}</Text>;
  return (
    <UncertainText
      profileChart={profileChart}
      subject={t(`mangal.subjects.${origin}`, { name: profileChart.profile.name })}
      uncertain={mapUncertain(mangal, ({ house, isPresent }) =>
        t(isPresent ? 'mangal.present' : 'mangal.absent', { house: getOrdinal(house) }),
      )}
    />
  );
}

export function MangalCard({ charts }: { charts: ProfileChart[] }): ReactElement {
  const { t } = useTranslation('matching');
  return (
    <Card className="mt-1">
      <Text variant="heading">{t('mangal.title')}</Text>
      <Text>{t('mangal.meaning')}</Text>
      {charts.map((profileChart) => (
        <View key={profileChart.profile.id} className="gap-2 rounded-control bg-stripe p-3">
          <Text variant="label">{profileChart.profile.name}</Text>
          {MANGAL_ORIGINS.map((origin) => (
            <View key={origin}>
              <Text variant="caption">{t(`mangal.origins.${origin}`)}</Text>
              <MangalValue profileChart={profileChart} origin={origin} />
            </View>
          ))}
        </View>
      ))}
      <RuleNote rule={t('mangal.rule')} />
    </Card>
  );
}
