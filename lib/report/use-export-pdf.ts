import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ProfileChart } from '@/lib/chart/types';
import { useServices } from '@/lib/services/services-context';
import { useSettings } from '@/lib/settings/settings-store';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';
import { showToast } from '@/lib/toast/toast-store';

/** Builds a chart's report and opens the share sheet. Shows a toast if either step fails. */
export function useExportPdf(): UseMutationResult<void, Error, ProfileChart> {
  const { t } = useTranslation('report');
  const { pdfExporter } = useServices();
  const names = useAstrologyNames();
  const chartStyle = useSettings((settings) => settings.chartStyle);
  return useMutation({
    mutationFn: async (profileChart: ProfileChart) => {
      const { buildReport } = await import('./build-report');
      await pdfExporter.sharePdf(buildReport({ profileChart, names, chartStyle, now: new Date() }));
    },
    onError: () => showToast({ message: t('exportFailed') }),
  });
}
