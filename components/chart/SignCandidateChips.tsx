import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain, type Uncertain } from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import type { Luminary } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  point: Luminary | 'ascendant';
  /** Its `value` is the selected candidate. */
  sign: Uncertain<number>;
  onChange: (sign: number) => void;
}

/** The possible signs of `point`, with their times. Renders nothing for a certain sign. */
export function SignCandidateChips({
  profileChart,
  point,
  sign,
  onChange,
}: Props): ReactElement | null {
  const locale = useLocale();
  const { t, names } = locale;
  if (sign.certain) return null;

  const signName = mapUncertain(sign, names.getSignName);
  const candidates = describeCandidates(profileChart, signName, locale);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 rounded-card bg-accentTint px-3 py-2">
      <Text variant="caption" className="min-w-32 flex-1 text-foreground">
        {t(`horoscope:uncertainSign.${point}`, { candidates })}
      </Text>
      <ChipGroup
        label={t('horoscope:possibleSigns')}
        options={listPossibleValues(sign).map((value) => ({
          value,
          label: names.getSignName(value),
        }))}
        value={sign.value}
        onChange={onChange}
      />
    </View>
  );
}
