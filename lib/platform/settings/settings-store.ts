import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import type { CalculationOptions } from '@/lib/domain/astrology/calculation-options';
import { registerPersonalState } from '@/lib/platform/session/personal-state';
import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import { showToast } from '@/lib/platform/toast/toast-store';

import { CHOICE_FIELDS } from './choices';
import { selectLocale } from './select-locale';
import { INITIAL_SETTINGS, SETTING_FIELDS, type Settings } from './settings';

export const SETTINGS_STORAGE_KEY = 'taravali.settings';

export const useSettings = create<Settings>()(
  persist(() => INITIAL_SETTINGS, createPersistOptions(SETTINGS_STORAGE_KEY, SETTING_FIELDS)),
);

// Appearance, calculation options and reminders belong to the device.
registerPersonalState('settings', {
  store: useSettings,
  fields: {
    ...CHOICE_FIELDS,
    activeProfileId: SETTING_FIELDS.activeProfileId,
    attachChart: SETTING_FIELDS.attachChart,
    fastingTradition: SETTING_FIELDS.fastingTradition,
    horoscopeBasis: SETTING_FIELDS.horoscopeBasis,
    horoscopeSign: SETTING_FIELDS.horoscopeSign,
    monthReckoning: SETTING_FIELDS.monthReckoning,
    observanceGroups: SETTING_FIELDS.observanceGroups,
    panchangaPlace: SETTING_FIELDS.panchangaPlace,
    practicesOn: SETTING_FIELDS.practicesOn,
  },
});

/** Applies `changes` at once, and tells the user if they cannot be persisted. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  try {
    await useSettings.setState(changes);
  } catch {
    showToast({ message: selectLocale(useSettings.getState()).t('errors.saveFailed') });
  }
}

export function selectCalculationOptions({
  ayanamsa,
  node,
  dashaYear,
}: Settings): Required<CalculationOptions> {
  return { ayanamsa, node, dashaYear };
}

export function useCalculationOptions(): Required<CalculationOptions> {
  return useSettings(useShallow(selectCalculationOptions));
}
