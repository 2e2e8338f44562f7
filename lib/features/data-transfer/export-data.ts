import * as v from 'valibot';

import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import type { SharedFile } from '@/lib/platform/services/device';
import type { Settings } from '@/lib/platform/settings/settings';
import type { LocalStore } from '@/lib/platform/storage/local-store';

import { serializeExport } from './export-format';
import { exportedSettingsSchema } from './exported-settings';
import type { ProgressListener } from './progress';
import { readVisibleRecords } from './read-records';

interface ExportRequest {
  settings: Settings;
  userId: string | null;
  onProgress: ProgressListener;
}

export async function buildExportFile(
  store: LocalStore,
  { settings, userId, onProgress }: ExportRequest,
): Promise<SharedFile> {
  const now = new Date();
  const records = await store.read((database) => readVisibleRecords(database, userId, onProgress));
  const activeProfileId = records.profile.find(({ id }) => id === settings.activeProfileId)?.id;
  return {
    mimeType: 'application/json',
    fileName: `taravali-${getDeviceDate(now)}.json`,
    bytes: serializeExport({
      exportedAt: now.toISOString(),
      settings: v.parse(exportedSettingsSchema, { ...settings, activeProfileId }),
      records,
    }),
  };
}
