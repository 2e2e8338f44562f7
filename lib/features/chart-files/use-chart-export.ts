import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { selectAllProfiles } from '@/lib/features/profiles/profile-repository';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { showToast } from '@/lib/platform/toast/toast-store';

import { buildCsvExport, buildJhdExport } from './export-files';

type ExportMutation = UseMutationResult<void, Error, void>;

function useExportMutation(shareExport: () => Promise<void>): ExportMutation {
  const { t } = useLocale();
  return useMutation({
    mutationFn: shareExport,
    onError: () => showToast({ message: t('chartFiles:export.failed') }),
  });
}

export function useCsvExport(): ExportMutation {
  const { store, files } = useServices();
  const userId = useUserId();
  return useExportMutation(async () => {
    const profiles = await store.read((database) => selectAllProfiles(database, userId));
    await files.shareFile(await buildCsvExport(profiles));
  });
}

export function useJhdExport(profile: BirthProfile): ExportMutation {
  const { t } = useLocale();
  const { files } = useServices();
  return useExportMutation(async () => {
    const { isUncertain, ...file } = await buildJhdExport(profile);
    await files.shareFile(file);
    if (isUncertain) showToast({ message: t('chartFiles:export.uncertain') });
  });
}
