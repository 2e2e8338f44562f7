import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { buildExportFile } from './export-data';
import { MAX_IMPORT_BYTES, type ExportContent } from './export-format';
import { applyImport, previewImport, type ImportChanges } from './import-data';
import { parseExportFile } from './parse-export';
import { useProgressMutation, type ProgressMutation } from './use-progress-mutation';

export type DataExport = ProgressMutation<{ isImportable: boolean }>;

export interface ImportPreview {
  content: ExportContent;
  changes: ImportChanges;
}

/** Builds the export file and opens the share sheet. */
export function useDataExport(): DataExport {
  const { store, files } = useServices();
  const userId = useUserId();
  return useProgressMutation(async (onProgress) => {
    const settings = useSettings.getState();
    const file = await buildExportFile(store, { settings, userId, onProgress });
    await files.shareFile(file);
    return { isImportable: file.bytes.length <= MAX_IMPORT_BYTES };
  });
}

/** Opens the file picker and plans the import. The result is null when the user cancels. */
export function useImportPreview(): ProgressMutation<ImportPreview | null> {
  const locale = useLocale();
  const services = useServices();
  const userId = useUserId();
  return useProgressMutation(async (onProgress) => {
    const file = await services.files.pickFile();
    if (!file) return null;
    const content = await parseExportFile(file, locale).finally(file.deleteCopy);
    return { content, changes: await previewImport(services, { content, userId, onProgress }) };
  });
}

export function useDataImport(
  content: ExportContent,
): ProgressMutation<ImportChanges, { includesSettings: boolean }> {
  const services = useServices();
  const userId = useUserId();
  return useProgressMutation((onProgress, options: { includesSettings: boolean }) =>
    applyImport(services, { content, userId, onProgress, ...options }),
  );
}
