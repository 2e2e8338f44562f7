import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MajorChanges } from '@/components/for-you/MajorChanges';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { describeMethod } from '@/lib/features/chart/describe-method';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listHouseOrigins } from '@/lib/features/transits/transit-houses';
import { getUpcomingRange } from '@/lib/features/transits/upcoming-events';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { EventMonths } from './EventMonths';

interface Props {
  date: string;
  profileChart: ProfileChart | null;
}

export function UpcomingTab({ date, profileChart }: Props): ReactElement {
  const { t } = useTranslation('transits');
  const locale = useLocale();
  const options = useCalculationOptions();
  const [includesMoon, setIncludesMoon] = useChoice('includesMoonEvents');
  // The date bar paints first, and the year's list follows in an interruptible render.
  const deferredDate = useDeferredValue(date);
  const range = getUpcomingRange(deferredDate);
  return (
    <View className="w-full max-w-column gap-3 self-center">
      <Text variant="caption" className="text-center">
        {t('upcoming.basis', { method: describeMethod(options, locale) })}
      </Text>
      {profileChart && <MajorChanges range={range} profileChart={profileChart} />}
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          label={t('upcoming.includeMoon')}
          description={t('upcoming.includeMoonDescription')}
          value={includesMoon}
          onChange={setIncludesMoon}
        />
      </RowGroup>
      {profileChart && (
        <Text variant="caption">
          {t(`houses.${listHouseOrigins(profileChart.chartWindow)[0]}.note`)}
        </Text>
      )}
      <EventMonths range={range} includesMoon={includesMoon} profileChart={profileChart} />
    </View>
  );
}
