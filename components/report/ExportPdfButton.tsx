import type { ReactElement } from 'react';

import type { ProfileChart } from '@/lib/features/chart/types';
import { useExportPdf } from '@/lib/features/report/use-export-pdf';

import { PdfButton } from './PdfButton';

export function ExportPdfButton({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const pdfExport = useExportPdf('short');
  return <PdfButton isBusy={pdfExport.isPending} onPress={() => pdfExport.mutate(profileChart)} />;
}
