import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DIGIT_KEYPAD } from '@/components/pickers/keypads';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import { parseWholeNumber } from '@/lib/domain/input/normalize-input';

const PRESET_MINUTES = [5, 15, 30, 60, 120, 180];

interface Props extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** The ± minutes of an approximate time: typed, or set by a preset. */
export function ToleranceField(props: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const presets = PRESET_MINUTES.map((minutes) => ({
    value: minutes,
    label:
      minutes < minutesInHour
        ? t('tolerancePresets.minutes', { count: minutes })
        : t('tolerancePresets.hours', { count: minutes / minutesInHour }),
  }));
  return (
    <View className="gap-0.5">
      <TextField
        {...DIGIT_KEYPAD}
        {...props}
        label={t('editor.tolerance')}
        hint={t('editor.toleranceHint', { min: MIN_TOLERANCE_MINUTES, max: MAX_TOLERANCE_MINUTES })}
      />
      <ChipGroup
        label={t('tolerancePresets.label')}
        options={presets}
        value={parseWholeNumber(props.value)}
        onChange={(minutes) => props.onChangeText(String(minutes))}
      />
    </View>
  );
}
