import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signUpCodeFormSchema } from '@/lib/features/account/form-rules';
import { redeemCode } from '@/lib/features/account/redeem-code';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';

import { CodeField } from '../fields/CodeField';
import type { CodeStepProps } from './auth-step';
import { AuthFormLayout } from './AuthFormLayout';
import { CodeStepActions } from './CodeStepActions';

export function SignUpCodeForm({ email, attemptId, onStepChange }: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const form = useAccountForm({
    schema: signUpCodeFormSchema,
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    onSubmit: ({ code }) =>
      redeemCode(services, {
        requestName: 'signUp',
        sendRequest: () => services.backend.verifySignUp({ attemptId, code }),
        openSignIn: () => onStepChange({ name: 'signIn', email }),
      }),
  });

  return (
    <AuthFormLayout
      title={t('code.title')}
      description={t('code.description', { email })}
      submitLabel={t('code.submit')}
      submission={form}
      footer={
        <CodeStepActions
          attemptId={attemptId}
          onRestart={() => onStepChange({ name: 'signUp', email })}
        />
      }
    >
      <CodeField control={form.control} name="code" onSubmitEditing={form.submitForm} />
    </AuthFormLayout>
  );
}
