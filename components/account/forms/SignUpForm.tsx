import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { signUpRequestSchema } from '@/lib/contract/auth';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { CredentialFields } from '../fields/CredentialFields';
import type { AuthStepProps } from './auth-step';
import { AuthFormLayout } from './AuthFormLayout';

export function SignUpForm({ email, onStepChange }: AuthStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { backend } = useServices();
  const { language } = useLocale();
  const form = useAccountForm({
    schema: signUpRequestSchema,
    defaultValues: { email, password: '' },
    fieldsByErrorCode: { common_password: 'password' },
    async onSubmit(values) {
      const { attemptId } = await backend.signUp({ ...values, language });
      onStepChange({ name: 'signUpCode', email: values.email, attemptId });
    },
  });

  return (
    <AuthFormLayout
      title={t('signUp.title')}
      description={t('signUp.description')}
      submitLabel={t('signUp.submit')}
      submission={form}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('signUp.signIn')}
            onPress={() => onStepChange({ name: 'signIn', email: form.getValues('email') })}
          />
          <Button
            variant="plain"
            label={t('signUp.privacy')}
            onPress={() => openRoute('/privacy')}
          />
        </>
      }
    >
      <CredentialFields form={form} passwordPurpose="new" />
    </AuthFormLayout>
  );
}
