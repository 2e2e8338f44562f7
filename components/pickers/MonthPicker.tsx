import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listMonthOptions } from '@/lib/features/pickers/month-options';
import { useLocale } from '@/lib/platform/settings/use-locale';

export interface MonthInputProps {
  /** "1" to "12", or empty. */
  value: string;
  onChange: (month: string) => void;
  isInvalid: boolean;
}

/** The platform's picker with the twelve months, after a blank entry for "none yet". */
export function MonthPicker(props: PickerProps<string>): ReactElement {
  const { t } = useTranslation('pickers');
  const locale = useLocale();
  return (
    <Picker accessibilityLabel={t('date.month')} {...props}>
      {[{ value: '', label: ' ' }, ...listMonthOptions(locale)].map(({ value, label }) => (
        <Picker.Item key={value} value={value} label={label} />
      ))}
    </Picker>
  );
}
