import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import {
  summarizeRecordCounts,
  type UnsyncedCounts,
} from '@/lib/features/data-transfer/record-counts';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function UnsyncedRecordsNotice({ counts }: { counts: UnsyncedCounts }): ReactElement {
  const { t } = useTranslation('data');
  const locale = useLocale();
  const { count, text } = summarizeRecordCounts((kind) => counts[kind], locale);
  if (count === 0 && counts.unverified === 0)
    return <Notice message={t('deletion.noneUnsynced')} />;
  return (
    <>
      {count > 0 && (
        <Notice tone="warning" message={t('deletion.unsynced', { count, records: text })}>
          {counts.hidden > 0 && <Text>{t('deletion.hidden', { count: counts.hidden })}</Text>}
        </Notice>
      )}
      {counts.unverified > 0 && (
        <Notice tone="warning" message={t('deletion.unverified', { count: counts.unverified })} />
      )}
    </>
  );
}
