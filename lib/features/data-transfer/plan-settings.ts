import isEqual from 'fast-deep-equal';

import type { ExportedSettings } from './exported-settings';

export interface SettingsPlan {
  values: ExportedSettings;
  changedKeys: (keyof ExportedSettings)[];
  /** Switches that are on in the file, but that only the user may turn on. */
  withheldKeys: ('attachChart' | 'remindersOn')[];
}

interface SettingsContext {
  currentSettings: ExportedSettings;
  /** Maps the id of each record in the file to its id on the device. */
  deviceIds: ReadonlyMap<string, string>;
  hasReminderPermission: boolean;
}

export function planSettings(
  fileSettings: ExportedSettings,
  { currentSettings, deviceIds, hasReminderPermission }: SettingsContext,
): SettingsPlan {
  const { activeProfileId, attachChart, remindersOn } = fileSettings;
  const values: ExportedSettings = {
    ...fileSettings,
    activeProfileId:
      (activeProfileId && deviceIds.get(activeProfileId)) ?? currentSettings.activeProfileId,
    attachChart: attachChart && currentSettings.attachChart,
    remindersOn: remindersOn && hasReminderPermission,
  };
  const keys = Object.keys(values) as (keyof ExportedSettings)[];
  return {
    values,
    changedKeys: keys.filter((key) => !isEqual(values[key], currentSettings[key])),
    withheldKeys: (['attachChart', 'remindersOn'] as const).filter(
      (key) => fileSettings[key] && !values[key],
    ),
  };
}
