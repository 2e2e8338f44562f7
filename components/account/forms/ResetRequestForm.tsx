import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { resetRequestSchema } from '@/lib/contract/auth';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { EmailField } from '../fields/EmailField';
import type { AuthStepProps } from './auth-step';
import { AuthFormLayout } from './AuthFormLayout';

export function ResetRequestForm({ email, onStepChange }: AuthStepProps): ReactElement {
  const { t } = useTranslation('account');
  const { backend } = useServices();
  const { language } = useLocale();
  const form = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: { email },
    async onSubmit(values) {
      const { attemptId } = await backend.requestPasswordReset({ ...values, language });
      onStepChange({ name: 'resetCode', email: values.email, attemptId });
    },
  });

  return (
    <AuthFormLayout
      title={t('reset.title')}
      description={t('reset.description')}
      submitLabel={t('reset.submit')}
      submission={form}
      footer={
        <Button
          variant="plain"
          label={t('reset.signIn')}
          onPress={() => onStepChange({ name: 'signIn', email: form.getValues('email') })}
        />
      }
    >
      <EmailField control={form.control} name="email" onSubmitEditing={form.submitForm} />
    </AuthFormLayout>
  );
}
