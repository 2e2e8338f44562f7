import { useSettings } from '@/lib/platform/settings/settings-store';

import { PALETTES, type ColorScheme, type Palette } from './tokens';
import { useSystemColorScheme } from './use-system-color-scheme';

export function useResolvedColorScheme(): ColorScheme {
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useSystemColorScheme();
  if (theme !== 'system') return theme;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

/** Colour values for props that take no class name, such as SVG fills. */
export function usePalette(): Palette {
  return PALETTES[useResolvedColorScheme()];
}
