import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ResolvedDivision } from '@/lib/domain/astrology';
import {
  describeAscendantInterval,
  describeNearbyDivisionChange,
} from '@/lib/features/analysis/divisions/division-text';
import { formatSpanBounds } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  resolved: ResolvedDivision;
}

/** Says for how long the division's ascendant holds, and what that means for this birth time. */
export function AscendantNotice({ profileChart, resolved }: Props): ReactElement {
  const { t } = useTranslation('divisions');
  const locale = useLocale();
  const { profile, chartWindow } = profileChart;
  const { hasAscendant, ascendantInterval: interval } = resolved;
  if (!chartWindow.hasBirthTime) {
    return <MissingBirthTimeNotice profileId={profile.id} message={t('ascendant.noBirthTime')} />;
  }

  const warning = describeNearbyDivisionChange(profileChart, interval, locale);
  // Not `profile.timeToleranceMin`: an unsure UTC offset also widens the window.
  const toleranceMinutes = Math.ceil(differenceInMinutes(chartWindow.to, chartWindow.from) / 2);
  return (
    <Card className="flex-row gap-2 bg-accentTint p-3">
      <Icon name="time-outline" />
      <View className="flex-1 gap-1">
        <Text variant="label">{describeAscendantInterval(interval, locale)}</Text>
        {interval && (
          <Text variant="muted">
            {t('ascendant.interval', formatSpanBounds(profileChart, interval, locale))}
          </Text>
        )}
        {warning !== null && <Text>{warning}</Text>}
        {!hasAscendant && <Text>{t('ascendant.tooVague', { minutes: toleranceMinutes })}</Text>}
      </View>
    </Card>
  );
}
