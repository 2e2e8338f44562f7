import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain, type Uncertain } from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  profileSign: Uncertain<number>;
  sign: number;
  onChange: (sign: number) => void;
}

export function UncertainSignNotice({
  profileChart,
  profileSign,
  sign,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('horoscope');
  const locale = useLocale();
  const { getSignName } = useLocale().names;
  const candidates = describeCandidates(
    profileChart,
    mapUncertain(profileSign, getSignName),
    locale,
  );
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 rounded-card bg-accentTint px-3 py-2">
      <Text variant="caption" className="min-w-32 flex-1 text-foreground">
        {t('uncertainSign', { candidates })}
      </Text>
      <ChipGroup
        label={t('possibleSigns')}
        options={listPossibleValues(profileSign).map((value) => ({
          value,
          label: getSignName(value),
        }))}
        value={sign}
        onChange={onChange}
      />
    </View>
  );
}
