import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resetCodeFormSchema } from '@/lib/features/account/form-rules';
import { redeemCode } from '@/lib/features/account/redeem-code';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';

import { CodeField } from '../fields/CodeField';
import { buildNextKeyProps } from '../fields/field-props';
import { PasswordField } from '../fields/PasswordField';
import type { CodeStepProps } from './auth-step';
import { AuthFormLayout } from './AuthFormLayout';
import { CodeStepActions } from './CodeStepActions';

export function ResetCodeForm({ email, attemptId, onStepChange }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const form = useAccountForm({
    schema: resetCodeFormSchema,
    defaultValues: { code: '', password: '' },
    fieldsByErrorCode: { invalid_code: 'code', common_password: 'password' },
    onSubmit: (values) =>
      redeemCode(services, {
        requestName: 'reset',
        sendRequest: () => services.backend.confirmPasswordReset({ attemptId, ...values }),
        openSignIn: () => onStepChange({ name: 'signIn', email }),
      }),
  });

  return (
    <AuthFormLayout
      title={t('code.title')}
      description={t('code.description', { email })}
      submitLabel={t('reset.confirm')}
      submission={form}
      footer={
        <CodeStepActions
          attemptId={attemptId}
          onRestart={() => onStepChange({ name: 'resetRequest', email })}
        />
      }
    >
      <CodeField
        control={form.control}
        name="code"
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        purpose="new"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </AuthFormLayout>
  );
}
