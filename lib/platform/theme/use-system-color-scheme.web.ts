import { create } from 'zustand';

import type { ColorScheme } from './tokens';

const darkQuery = matchMedia('(prefers-color-scheme: dark)');
const useIsDark = create(() => darkQuery.matches);
darkQuery.addEventListener('change', ({ matches }) => useIsDark.setState(matches));

/**
 * Chromium drops a query's change event if `matches` is read between the change and the next frame.
 * react-native-web's `useColorScheme` reads it in every render, and so can miss a change.
 */
export function useSystemColorScheme(): ColorScheme {
  return useIsDark() ? 'dark' : 'light';
}
