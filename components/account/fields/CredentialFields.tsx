import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountForm } from '@/lib/features/account/use-account-form';

import { EmailField } from './EmailField';
import { buildNextKeyProps } from './field-props';
import { PasswordField } from './PasswordField';

interface Props {
  form: AccountForm<{ email: string; password: string }>;
  passwordPurpose: 'current' | 'new';
}

export function CredentialFields({ form, passwordPurpose }: Props): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        purpose={passwordPurpose}
        label={t('fields.password')}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
