import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { MAX_IMPORT_MEGABYTES } from '@/lib/features/data-transfer/export-format';
import type { DataExport } from '@/lib/features/data-transfer/use-data-transfer';
import { isDatabaseDamage } from '@/lib/platform/storage/database-damage';

import { TaskProgress } from './TaskProgress';

interface Props {
  dataExport: DataExport;
  /** Rendered only while there is a status to show. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function ExportStatus({ dataExport, Wrapper = Fragment }: Props): ReactElement | null {
  const { t } = useTranslation('data');
  const { isPending, isError, error, progress, data } = dataExport;
  const isTooLarge = data?.isImportable === false;
  if (!isPending && !isError && !isTooLarge) return null;
  return (
    <Wrapper>
      {isPending && <TaskProgress label={t('export.progress')} fraction={progress} />}
      {isError && (
        <Notice
          tone="danger"
          message={t(isDatabaseDamage(error) ? 'export.damaged' : 'export.failed')}
        />
      )}
      {isTooLarge && (
        <Notice tone="warning" message={t('export.tooLarge', { limit: MAX_IMPORT_MEGABYTES })} />
      )}
    </Wrapper>
  );
}
