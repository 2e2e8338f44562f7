import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalculationNote } from '@/components/analysis/CalculationNote';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { describePoruthamCount } from '@/lib/features/matching/match-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PoruthamRow } from './PoruthamRow';

export function PoruthamsTab({ match }: { match: ProfileMatch }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <TwoColumns
      start={
        <Card className="gap-0 p-0">
          <View className="gap-1 p-4">
            <Text variant="heading">{describePoruthamCount(match, locale)}</Text>
            <Text variant="muted">{t('matching:poruthams.note')}</Text>
          </View>
          {match.poruthams.map((porutham) => (
            <PoruthamRow key={porutham.id} {...porutham} match={match} />
          ))}
        </Card>
      }
      end={
        <CalculationNote
          rule={t('matching:poruthams.rule')}
          options={match.charts.bride.chartWindow.options}
        />
      }
    />
  );
}
