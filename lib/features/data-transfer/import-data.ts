import * as v from 'valibot';

import { preserveMeProfile } from '@/lib/features/profiles/me-profile';
import { loadLanguage } from '@/lib/platform/i18n/language-packs';
import type { Services } from '@/lib/platform/services/services';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';
import type { Database } from '@/lib/platform/storage/local-store';

import type { ExportContent } from './export-format';
import { exportedSettingsSchema } from './exported-settings';
import { insertAdditions } from './import-records';
import { planImport, type ImportPlan } from './plan-import';
import { planSettings, type SettingsPlan } from './plan-settings';
import type { ProgressListener } from './progress';
import { readVisibleRecords } from './read-records';

type ImportServices = Pick<Services, 'store' | 'reminders' | 'createId'>;

interface ImportRequest {
  content: ExportContent;
  userId: string | null;
  onProgress: ProgressListener;
}

export interface ImportChanges {
  records: ImportPlan;
  settings: SettingsPlan;
}

async function planChanges(
  database: Database,
  { reminders, createId }: ImportServices,
  { content, userId, onProgress }: ImportRequest,
): Promise<ImportChanges> {
  const deviceRecords = await readVisibleRecords(database, userId, onProgress);
  const records = planImport(content.records, deviceRecords, createId);
  const settings = planSettings(content.settings, {
    currentSettings: useSettings.getState(),
    deviceIds: records.deviceIds,
    hasReminderPermission: content.settings.remindersOn && (await reminders.hasPermission()),
  });
  return { records, settings };
}

/** Returns what `applyImport` would change, and writes nothing. */
export function previewImport(
  services: ImportServices,
  request: ImportRequest,
): Promise<ImportChanges> {
  return services.store.read((database) => planChanges(database, services, request));
}

/** Applies every change or none. It plans again, since sync can write after the preview. */
export async function applyImport(
  services: ImportServices,
  { includesSettings, ...request }: ImportRequest & { includesSettings: boolean },
): Promise<ImportChanges> {
  const previousSettings = v.parse(exportedSettingsSchema, useSettings.getState());
  const { language } = request.content.settings;
  if (includesSettings && language) await loadLanguage(language);
  try {
    return await services.store.write(async (database) => {
      const changes = await planChanges(database, services, { ...request, onProgress: () => {} });
      await preserveMeProfile(database, request.userId, () =>
        insertAdditions(database, changes.records.additions, request.userId, request.onProgress),
      );
      // Settings are stored outside SQLite. A failure here still rolls the records back.
      if (includesSettings) await useSettings.setState(changes.settings.values);
      return changes;
    });
  } catch (error) {
    await updateSettings(previousSettings);
    throw error;
  }
}
