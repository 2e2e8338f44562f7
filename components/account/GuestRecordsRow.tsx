import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeRecordCounts } from '@/lib/features/account/account-text';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';
import { setUploadOffer } from '@/lib/platform/session/session-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function GuestRecordsRow({ counts }: { counts: RecordCounts }): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        label={t('upload.row')}
        description={t('upload.rowDescription', { records: describeRecordCounts(counts, locale) })}
        onPress={() => setUploadOffer(true)}
      />
    </RowGroup>
  );
}
