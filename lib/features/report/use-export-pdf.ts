import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useServices } from '@/lib/platform/services/services-context';
import type { Settings } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

import type { ReportDocument } from './document';
import type { ReportInput, ReportLength } from './report-input';

/** Loads the report's code and passages, and builds the document. */
async function loadReport(
  input: Omit<ReportInput, 'birthSummary' | 'passages'>,
  monthReckoning: Settings['monthReckoning'],
  length: ReportLength,
): Promise<ReportDocument> {
  const [{ buildReport }, { createBirthSummarySection }, passages] = await Promise.all([
    import('./build-report'),
    import('@/lib/features/birth-summary/birth-summary-section'),
    input.locale.loadContent('interpretations'),
  ]);
  const birthSummary = createBirthSummarySection(monthReckoning);
  return buildReport({ ...input, birthSummary, passages }, length);
}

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
      const input = { profileChart, locale, chartStyle, now };
      await pdfExporter.sharePdf(await loadReport(input, monthReckoning, length));
    },
    onError: () => showToast({ message: t('exportFailed') }),
  });
}
