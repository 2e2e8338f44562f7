import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '@/lib/platform/settings/settings';

/** Makes system surfaces (keyboard, pickers, window background) follow the app's theme. */
export function applySystemTheme(theme: Settings['theme'], backgroundColor: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(backgroundColor);
}
