import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resetCodeFormSchema } from '@/lib/features/account/form-rules';
import { beginSession } from '@/lib/features/account/session';
import { detectLostReply } from '@/lib/features/account/unconfirmed-requests';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';
import { clearPendingRequests } from '@/lib/platform/session/pending-requests';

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
    async onSubmit(values) {
      const session = await detectLostReply('reset', () =>
        services.backend.confirmPasswordReset({ attemptId, ...values }),
      );
      await beginSession(services, session);
      await clearPendingRequests();
    },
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
