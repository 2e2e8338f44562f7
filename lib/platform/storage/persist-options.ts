import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import { parseFields, type FieldValues, type PersistedFields } from './persisted-fields';

/** Persists only `fields`, under the key `name`, and validates each one in `rehydrate()`. */
export function createPersistOptions<
  Fields extends PersistedFields,
  State extends FieldValues<Fields>,
>(name: string, fields: Fields): PersistOptions<State, unknown> {
  return {
    name,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    partialize: (state) =>
      Object.fromEntries(Object.entries(state).filter(([key]) => key in fields)),
    merge: (storedState, state) =>
      storedState === undefined ? state : { ...state, ...parseFields(fields, storedState) },
  };
}
