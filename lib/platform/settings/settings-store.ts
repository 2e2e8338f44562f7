import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import type { CalculationOptions } from '@/lib/domain/astrology/calculation-options';
import { showToast } from '@/lib/platform/toast/toast-store';

import { selectLocale } from './select-locale';
import { INITIAL_SETTINGS, type Settings } from './settings';

export const useSettings = create<Settings>()(
  persist(() => INITIAL_SETTINGS, {
    name: 'taravali.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Applies `changes` at once, and tells the user if they cannot be persisted. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  try {
    await useSettings.setState(changes);
  } catch {
    showToast({ message: selectLocale(useSettings.getState()).t('errors.saveFailed') });
  }
}

export function selectCalculationOptions({ ayanamsa, node }: Settings): CalculationOptions {
  return { ayanamsa, node };
}

export function useCalculationOptions(): CalculationOptions {
  return useSettings(useShallow(selectCalculationOptions));
}
