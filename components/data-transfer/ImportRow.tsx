import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowDetail } from '@/components/settings/RowDetail';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { MAX_IMPORT_MEGABYTES } from '@/lib/features/data-transfer/export-format';
import { InvalidExportError } from '@/lib/features/data-transfer/parse-export';
import { useImportPreview } from '@/lib/features/data-transfer/use-data-transfer';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

import { ImportSheet } from './ImportSheet';
import { TaskProgress } from './TaskProgress';

export function ImportRow(): ReactElement {
  const { t } = useTranslation('data');
  const locale = useLocale();
  const { data: preview, error, isPending, progress, mutate, reset } = useImportPreview();
  const cause =
    error instanceof InvalidExportError
      ? error.message
      : describeStorageError(error, t('import.readFailed'), locale);
  return (
    <>
      <ListRow
        icon="download-outline"
        label={t('import.label')}
        description={t('import.description', { limit: MAX_IMPORT_MEGABYTES })}
        disabled={isPending}
        onPress={() => mutate()}
      />
      {isPending && (
        <RowDetail>
          <TaskProgress label={t('import.reading')} fraction={progress} />
        </RowDetail>
      )}
      {error && (
        <RowDetail>
          <Notice tone="danger" message={t('import.refused', { cause })} />
        </RowDetail>
      )}
      {preview && <ImportSheet preview={preview} onClose={reset} />}
    </>
  );
}
