import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { buildMatchReport, type MatchReportInput } from './build-match-report';

export function useExportMatchPdf(): UseMutationResult<void, Error, MatchReportInput> {
  const { pdfExporter } = useServices();
  const locale = useLocale();
  const now = useDeviceNoon();
  return useMutation({
    mutationFn: (input: MatchReportInput) =>
      pdfExporter.sharePdf(buildMatchReport(input, locale, now)),
  });
}
