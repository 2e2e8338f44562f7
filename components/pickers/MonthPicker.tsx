import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listMonthOptions } from '@/lib/domain/input/date-input';

export interface MonthInputProps {
  /** "1" to "12", or empty. */
  value: string;
  onChange: (month: string) => void;
  isInvalid: boolean;
}

/** The platform's picker with the twelve months, after a blank entry for "none yet". */
export function MonthPicker(props: PickerProps<string>): ReactElement {
  const { t } = useTranslation('pickers');
  return (
    <Picker accessibilityLabel={t('date.month')} {...props}>
      {[{ value: '', label: ' ' }, ...listMonthOptions()].map(({ value, label }) => (
        <Picker.Item key={value} value={value} label={label} />
      ))}
    </Picker>
  );
}
