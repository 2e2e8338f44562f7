import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

export function useExportMatchPdf(): UseMutationResult<void, Error, ProfileMatch> {
  const { pdfExporter } = useServices();
  const locale = useLocale();
  const now = useDeviceNoon();
  return useMutation({
    mutationFn: async (match: ProfileMatch) => {
      const { buildMatchReport } = await import('./build-match-report');
      await pdfExporter.sharePdf(buildMatchReport(match, locale, now));
    },
    onError: () => showToast({ message: locale.t('report:exportFailed') }),
  });
}
