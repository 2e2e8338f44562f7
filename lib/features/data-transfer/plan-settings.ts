import isEqual from 'fast-deep-equal';

import type { ExportedSettings, Preferences } from './exported-settings';

export interface SettingsPlan {
  values: Preferences;
  changedKeys: (keyof Preferences)[];
  /** Switches that are on in the file, but that only the user may turn on. */
  withheldKeys: ('attachChart' | 'remindersOn')[];
}

interface SettingsContext {
  currentSettings: Preferences;
  /** Maps the id of each record in the file to its id on the device. */
  deviceIds: ReadonlyMap<string, string>;
  hasReminderPermission: boolean;
}

export function planSettings(
  fileSettings: ExportedSettings,
  { currentSettings, deviceIds, hasReminderPermission }: SettingsContext,
): SettingsPlan {
  const { activeProfileId, attachChart, remindersOn } = fileSettings;
  const values: Preferences = {
    ...fileSettings,
    activeProfileId:
      (activeProfileId && deviceIds.get(activeProfileId)) ?? currentSettings.activeProfileId,
    language: fileSettings.language ?? currentSettings.language,
    attachChart: attachChart && currentSettings.attachChart,
    remindersOn: remindersOn && hasReminderPermission,
  };
  const keys = Object.keys(values) as (keyof Preferences)[];
  return {
    values,
    changedKeys: keys.filter((key) => !isEqual(values[key], currentSettings[key])),
    withheldKeys: (['attachChart', 'remindersOn'] as const).filter(
      (key) => fileSettings[key] && !values[key],
    ),
  };
}
