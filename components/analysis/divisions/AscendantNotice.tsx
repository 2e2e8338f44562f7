import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import {
  getNearChangeMinutes,
  isNearAscendantChange,
  type ResolvedDivision,
} from '@/lib/domain/astrology';
import { describeAscendantInterval } from '@/lib/features/analysis/divisions/division-text';
import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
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

  const minutes = getNearChangeMinutes(profile.isPositionApproximate);
  const warningKey = profile.isPositionApproximate ? 'nearChangeApproximate' : 'nearChange';
  const isBorderline =
    profile.timeCertainty === 'exact' &&
    interval &&
    isNearAscendantChange(interval, chartWindow.instant, minutes);
  return (
    <Card className="flex-row gap-2 bg-accentTint p-3">
      <Icon name="time-outline" />
      <View className="flex-1 gap-1">
        <Text variant="label">{describeAscendantInterval(interval, locale)}</Text>
        {interval && (
          <Text variant="muted">
            {t('ascendant.interval', {
              from: formatBirthplaceTime(profileChart, interval.from, locale),
              to: formatBirthplaceTime(profileChart, interval.to, locale),
            })}
          </Text>
        )}
        {isBorderline && <Text>{t(`ascendant.${warningKey}`, { minutes })}</Text>}
        {!hasAscendant && (
          <Text>{t('ascendant.tooVague', { minutes: profile.timeToleranceMin })}</Text>
        )}
      </View>
    </Card>
  );
}
