import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowDetail } from '@/components/settings/RowDetail';
import { ListRow } from '@/components/ui/ListRow';
import { useDataExport } from '@/lib/features/data-transfer/use-data-transfer';

import { ExportStatus } from './ExportStatus';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('data');
  const dataExport = useDataExport();
  return (
    <>
      <ListRow
        icon="share-outline"
        label={t('export.label')}
        description={t('export.description')}
        disabled={dataExport.isPending}
        onPress={() => dataExport.mutate()}
      />
      <ExportStatus dataExport={dataExport} Wrapper={RowDetail} />
    </>
  );
}
