import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signUpCodeFormSchema } from '@/lib/features/account/form-rules';
import { beginSession } from '@/lib/features/account/session';
import { detectLostReply } from '@/lib/features/account/unconfirmed-requests';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';
import { clearPendingRequests } from '@/lib/platform/session/pending-requests';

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
    async onSubmit({ code }) {
      const session = await detectLostReply('signUp', () =>
        services.backend.verifySignUp({ attemptId, code }),
      );
      await beginSession(services, session);
      await clearPendingRequests();
    },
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
