import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { signInRequestSchema } from '@/lib/contract/auth';
import { beginSession } from '@/lib/features/account/session';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';
import { usePendingRequests } from '@/lib/platform/session/pending-requests';

import { CredentialFields } from '../fields/CredentialFields';
import type { AuthStepProps } from './auth-step';
import { AuthFormLayout } from './AuthFormLayout';

interface Props extends AuthStepProps {
  hasSessionExpired: boolean;
}

export function SignInForm({ email, onStepChange, hasSessionExpired }: Props): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const unconfirmedChange = usePendingRequests((requests) => requests.unconfirmedChange);
  const form = useAccountForm({
    schema: signInRequestSchema,
    defaultValues: { email, password: '' },
    onSubmit: async (values) => beginSession(services, await services.backend.signIn(values)),
  });

  function openStep(name: 'signUp' | 'resetRequest'): void {
    onStepChange({ name, email: form.getValues('email') });
  }

  return (
    <AuthFormLayout
      title={t('signIn.title')}
      description={t('signIn.description')}
      submitLabel={t('signIn.submit')}
      submission={form}
      footer={
        <>
          <Button
            variant="plain"
            className="-mt-2"
            label={t('signIn.reset')}
            onPress={() => openStep('resetRequest')}
          />
          <Button
            variant="secondary"
            label={t('signIn.signUp')}
            onPress={() => openStep('signUp')}
          />
          <Text variant="caption" className="text-center">
            {t('signIn.note')}
          </Text>
        </>
      }
    >
      {hasSessionExpired && (
        <Notice
          message={t(unconfirmedChange ? `probablyApplied.${unconfirmedChange}` : 'expired.notice')}
        />
      )}
      <CredentialFields form={form} passwordPurpose="current" />
    </AuthFormLayout>
  );
}
