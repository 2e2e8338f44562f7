import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/lib/contract/auth';

import type { AccountFieldProps } from './field-props';

export function CodeField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.code')}
      hint={t('fields.codeHint', { length: CODE_LENGTH, minutes: CODE_LIFETIME_MINUTES })}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      autoFocus
      {...props}
    />
  );
}
