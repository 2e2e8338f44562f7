import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeRecordCounts } from '@/lib/features/account/account-text';
import type { RecordCounts } from '@/lib/features/sync/record-counts';
import { setUploadOffer } from '@/lib/platform/session/session-store';

export function GuestRecordsRow({ counts }: { counts: RecordCounts }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        label={t('upload.row')}
        description={t('upload.rowDescription', { records: describeRecordCounts(counts) })}
        onPress={() => setUploadOffer(true)}
      />
    </RowGroup>
  );
}
