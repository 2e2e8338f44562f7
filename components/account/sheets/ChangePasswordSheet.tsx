import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { changePasswordRequestSchema } from '@/lib/contract/auth';
import { changePassword } from '@/lib/features/account/session';
import { trackAccountChange } from '@/lib/features/account/unconfirmed-requests';
import { useAccountForm } from '@/lib/features/account/use-account-form';
import { useServices } from '@/lib/platform/services/services-context';
import { showToast } from '@/lib/platform/toast/toast-store';

import { buildNextKeyProps } from '../fields/field-props';
import { PasswordField } from '../fields/PasswordField';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const form = useAccountForm({
    schema: changePasswordRequestSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { invalid_credentials: 'currentPassword', common_password: 'newPassword' },
    async onSubmit(values) {
      await trackAccountChange('password', () => changePassword(services, values));
      onClose();
      showToast({ message: t('password.changed') });
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  return (
    <ConfirmSheet
      title={t('password.action')}
      confirmLabel={t('password.confirm')}
      isBusy={form.isSubmitting}
      hasUnsavedInput={isDirty}
      error={form.errorMessage}
      onConfirm={form.submitForm}
      onCancel={onClose}
    >
      <Text variant="muted">{t('password.description')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        purpose="current"
        label={t('fields.currentPassword')}
        {...buildNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        purpose="new"
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </ConfirmSheet>
  );
}
