import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/lib/platform/settings/use-locale';
import { PALETTES, type Palette } from '@/lib/platform/theme/tokens';
import { useResolvedColorScheme } from '@/lib/platform/theme/use-palette';

import { ScriptContext } from './script-typography';

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** Defines the variables behind Tailwind's colour classes, and the script, for its descendants. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const scheme = useResolvedColorScheme();
  const { script } = useLocale();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      <ScriptContext value={script}>{children}</ScriptContext>
    </View>
  );
}
