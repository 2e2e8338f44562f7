import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';

import type { AccountFieldProps } from './field-props';

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('fields.email')}
      keyboardType="email-address"
      // Password managers pair a password with a `username` field, not with an `email` field.
      autoComplete="username"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
