import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { User } from '@/lib/contract/auth';
import { releaseAccount } from '@/lib/features/account/session';
import { useSyncSummary } from '@/lib/features/account/use-sync-summary';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

import { SignOutSheet } from './sheets/SignOutSheet';

interface Props {
  account: Pick<User, 'uid' | 'email'>;
}

/** The two alternatives to signing in again after a 401. */
export function ExpiredSessionActions({ account: { uid, email } }: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const locale = useLocale();
  const services = useServices();
  const pendingCounts = useSyncSummary(uid).data?.pendingCounts ?? [];
  const release = useMutation({ mutationFn: () => releaseAccount(services, uid) });
  const [openSheet, setOpenSheet] = useState<'signOut' | 'keep' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View className="w-full max-w-[440px] self-center pt-3">
      <RowGroup title={t('expired.alternatives')}>
        <ListRow
          icon="log-out-outline"
          label={t('expired.signOut')}
          description={t('expired.signOutDescription', { email })}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="phone-portrait-outline"
          label={t('expired.keep')}
          description={t('expired.keepDescription')}
          onPress={() => setOpenSheet('keep')}
        />
      </RowGroup>
      {openSheet === 'signOut' && (
        <SignOutSheet pendingCounts={pendingCounts} onClose={closeSheet} />
      )}
      {openSheet === 'keep' && (
        <ConfirmSheet
          title={t('expired.keepTitle')}
          message={t('expired.keepMessage', { email })}
          confirmLabel={t('expired.keep')}
          isBusy={release.isPending}
          error={
            release.isError
              ? describeStorageError(release.error, t('common:errors.saveFailed'), locale)
              : undefined
          }
          onConfirm={() => release.mutate()}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}
