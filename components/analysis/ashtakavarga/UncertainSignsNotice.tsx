import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertainText } from '@/components/chart/UncertainText';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Notice } from '@/components/ui/Notice';
import { ASHTAKAVARGA_CONTRIBUTORS, mapUncertain, resolvePointSign } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** Names the changes of sign behind the table's "?" marks; nothing when there are none. */
export function UncertainSignsNotice({
  profileChart,
}: {
  profileChart: ProfileChart;
}): ReactElement | null {
  const { t } = useTranslation('ashtakavarga');
  const { getBodyName, getSignName } = useLocale().names;
  const uncertainSigns = ASHTAKAVARGA_CONTRIBUTORS.map((point) => ({
    name: getBodyName(point),
    sign: mapUncertain(resolvePointSign(profileChart.chartWindow, point), getSignName),
  })).filter(({ sign }) => !sign.certain);
  if (uncertainSigns.length === 0) return null;

  return (
    <Notice icon="time-outline" message={t('uncertain')}>
      <View className="-my-2 pl-7">
        {uncertainSigns.map(({ name, sign }) => (
          <LabeledValue
            key={name}
            label={name}
            value={
              <UncertainText
                profileChart={profileChart}
                subject={t('signSubject', { name })}
                uncertain={sign}
              />
            }
          />
        ))}
      </View>
    </Notice>
  );
}
