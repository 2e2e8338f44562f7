import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { selectAccountsWithRecords } from '@/lib/features/sync/record-ownership';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { RECORD_TABLES } from '@/lib/platform/storage/records';

/** Tells the guest that a signed-out account's records are kept, without naming the account. */
export function HiddenRecordsNotice(): ReactElement | null {
  const { t } = useTranslation('account');
  const { data: hasHiddenRecords } = useLocalQuery({
    key: ['has-hidden-records'],
    tables: Object.values(RECORD_TABLES),
    read: async (database, userId) =>
      userId === null && (await selectAccountsWithRecords(database)).length > 0,
  });
  if (!hasHiddenRecords) return null;
  return (
    <Notice icon="eye-off-outline" message={t('hidden.notice')}>
      <Button
        variant="secondary"
        label={t('hidden.action')}
        onPress={() => openRoute('/account')}
      />
    </Notice>
  );
}
