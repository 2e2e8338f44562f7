import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { User } from '@/lib/contract/auth';
import { describeAccountError } from '@/lib/features/account/account-text';
import { listDeletionWords } from '@/lib/features/account/form-rules';
import { deleteAccount } from '@/lib/features/account/session';
import { trackAccountChange } from '@/lib/features/account/unconfirmed-requests';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

interface Props {
  user: User;
  onClose: () => void;
}

export function DeleteAccountSheet({ user, onClose }: Props): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const services = useServices();
  const [confirmation, setConfirmation] = useState('');
  const deletionWords = listDeletionWords(locale);
  const deletion = useMutation({
    mutationFn: () => trackAccountChange('deletion', () => deleteAccount(services, user.uid)),
    onSuccess: () => showToast({ message: t('deletion.done') }),
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      isConfirmDisabled={!deletionWords.includes(confirmation.trim())}
      isBusy={deletion.isPending}
      error={deletion.isError ? describeAccountError(deletion.error, locale) : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      <Text variant="muted">{t('deletion.localData')}</Text>
      <TextField
        label={t('deletion.field', { word: locale.formatList(deletionWords, 'or') })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
