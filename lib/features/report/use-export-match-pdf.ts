import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { MatchReportInput } from './build-match-report';

function importMatchReport(): Promise<typeof import('./build-match-report')> {
  return import('./build-match-report');
}

export function useExportMatchPdf(): UseMutationResult<void, Error, MatchReportInput> {
  const { pdfExporter } = useServices();
  const locale = useLocale();
  const now = useDeviceNoon();
  return useMutation({
    mutationFn: async (input: MatchReportInput) => {
      const { buildMatchReport } = await importMatchReport();
      await pdfExporter.sharePdf(buildMatchReport(input, locale, now));
    },
  });
}
