import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { MIXED_KEYPAD } from './keypads';

/** A typed time of day. Read its text with `parseTimeInput`. */
export function ClockTimeField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation('pickers');
  return <TextField {...MIXED_KEYPAD} hint={t('time.hint')} {...props} />;
}
