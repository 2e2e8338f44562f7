import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import type { CalculationOptions } from '@/lib/domain/astrology/calculation-options';
import { registerPersonalState } from '@/lib/platform/session/personal-state';
import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import { showToast } from '@/lib/platform/toast/toast-store';

import { selectLocale } from './select-locale';
import { INITIAL_SETTINGS, SETTING_FIELDS, type Settings } from './settings';

export const useSettings = create<Settings>()(
  persist(() => INITIAL_SETTINGS, createPersistOptions('taravali.settings', SETTING_FIELDS)),
);

registerPersonalState('settings', useSettings, {
  activeProfileId: SETTING_FIELDS.activeProfileId,
  attachChart: SETTING_FIELDS.attachChart,
  comparedProfileIds: SETTING_FIELDS.comparedProfileIds,
  horoscopeSign: SETTING_FIELDS.horoscopeSign,
  matchingProfileIds: SETTING_FIELDS.matchingProfileIds,
  panchangaPlace: SETTING_FIELDS.panchangaPlace,
  selectedBirthSigns: SETTING_FIELDS.selectedBirthSigns,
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
