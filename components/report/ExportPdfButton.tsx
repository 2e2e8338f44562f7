import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useExportPdf } from '@/lib/features/report/use-export-pdf';

export function ExportPdfButton({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('report');
  const pdfExport = useExportPdf('short');
  return (
    <Button
      variant="plain"
      className="-mr-2 gap-1"
      icon="document-text-outline"
      label={t('export')}
      isBusy={pdfExport.isPending}
      onPress={() => pdfExport.mutate(profileChart)}
    />
  );
}
