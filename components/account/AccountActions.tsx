import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { User } from '@/lib/contract/auth';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';

import { ChangePasswordSheet } from './sheets/ChangePasswordSheet';
import { DeleteAccountSheet } from './sheets/DeleteAccountSheet';
import { SignOutSheet } from './sheets/SignOutSheet';

interface Props {
  user: User;
  pendingCounts: RecordCounts;
}

export function AccountActions({ user, pendingCounts }: Props): ReactElement {
  const { t } = useTranslation('account');
  const [openSheet, setOpenSheet] = useState<'password' | 'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="key-outline"
          label={t('password.action')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </RowGroup>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && (
        <SignOutSheet pendingCounts={pendingCounts} onClose={closeSheet} />
      )}
      {openSheet === 'deletion' && <DeleteAccountSheet user={user} onClose={closeSheet} />}
    </>
  );
}
