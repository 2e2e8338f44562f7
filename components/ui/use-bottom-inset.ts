import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Height of the floating tab bar, including the safe area beneath it. Null outside the tabs. */
export const TabBarHeightContext = createContext<number | null>(null);

/** Height at the bottom of the screen that content must keep clear of. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(TabBarHeightContext) ?? insets.bottom;
}
