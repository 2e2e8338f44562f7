import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useServices } from '@/lib/platform/services/services-context';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

import type { ReportLength } from './report-input';

/** Builds a chart's report and opens the share sheet. Shows a toast if either step fails. */
export function useExportPdf(length: ReportLength): UseMutationResult<void, Error, ProfileChart> {
  const { t } = useTranslation('report');
  const { pdfExporter } = useServices();
  const locale = useLocale();
  const chartStyle = useSettings((settings) => settings.chartStyle);
  const monthReckoning = useSettings((settings) => settings.monthReckoning);
  const now = useDeviceNoon();
  return useMutation({
    mutationFn: async (profileChart: ProfileChart) => {
      const [{ buildReport }, { createBirthSummarySection }, passages] = await Promise.all([
        import('./build-report'),
        import('@/lib/features/birth-summary/birth-summary-section'),
        locale.loadContent('interpretations'),
      ]);
      const birthSummary = createBirthSummarySection(monthReckoning);
      const input = { profileChart, locale, chartStyle, birthSummary, passages, now };
      await pdfExporter.sharePdf(await buildReport(input, length));
    },
    onError: () => showToast({ message: t('exportFailed') }),
  });
}
