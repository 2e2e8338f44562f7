import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain } from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import {
  selectBirthSign,
  useBirthSign,
  type Luminary,
} from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  luminary: Luminary;
}

/** The remembered choice between a profile's possible signs. Renders nothing for a certain sign. */
export function BirthSignChoice({ profileChart, luminary }: Props): ReactElement | null {
  const locale = useLocale();
  const { t, names } = locale;
  const birthSign = useBirthSign(profileChart, luminary);
  if (birthSign.certain) return null;

  const signName = mapUncertain(birthSign, names.getSignName);
  const candidates = describeCandidates(profileChart, signName, locale);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 rounded-card bg-accentTint px-3 py-2">
      <Text variant="caption" className="min-w-32 flex-1 text-foreground">
        {t(`horoscope:uncertainSign.${luminary}`, { candidates })}
      </Text>
      <ChipGroup
        label={t('horoscope:possibleSigns')}
        options={listPossibleValues(birthSign).map((value) => ({
          value,
          label: names.getSignName(value),
        }))}
        value={birthSign.value}
        onChange={(sign) => selectBirthSign(profileChart.profile.id, luminary, sign)}
      />
    </View>
  );
}
