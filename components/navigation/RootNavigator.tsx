import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/lib/platform/settings/settings-store';
import { applySystemTheme } from '@/lib/platform/theme/apply-system-theme';
import { usePalette, useResolvedColorScheme } from '@/lib/platform/theme/use-palette';

export function RootNavigator(): ReactElement {
  const theme = useSettings((settings) => settings.theme);
  const isDark = useResolvedColorScheme() === 'dark';
  const background = usePalette().page;
  const insets = useSafeAreaInsets();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background },
  };

  useEffect(() => applySystemTheme(theme, background), [theme, background]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View
        className="flex-1 bg-page"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            // From iOS 26 a swipe anywhere goes back, which would compete with the explorer's slider.
            fullScreenGestureEnabled: route.name === 'explorer' ? false : undefined,
          })}
        />
      </View>
    </ThemeProvider>
  );
}
