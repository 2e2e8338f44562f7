import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useDeferredValue, useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { StorageErrorScreen } from '@/components/errors/StorageErrorScreen';
import { reportFirstScreenMounted } from '@/lib/features/startup/first-screen';
import { useStartupState } from '@/lib/features/startup/use-startup-state';
import { FONT_FAMILIES } from '@/lib/platform/theme/tokens';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('@/assets/fonts/NotoSansDevanagari_400Regular.ttf'),
  [FONT_FAMILIES.strong]: require('@/assets/fonts/NotoSansDevanagari_600SemiBold.ttf'),
  [FONT_FAMILIES.mono]: require('@/assets/fonts/FiraCode_400Regular.ttf'),
  ...Ionicons.font,
};

/** Renders nothing until fonts, settings and the database are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartupState();
  // A font failure is not fatal: the system font takes over.
  const isSettled = startup.status !== 'pending' && (areFontsLoaded || fontError !== null);

  // Turns true in the same low-priority render as the first screen's deferred parts.
  const isFullyMounted = useDeferredValue(isSettled);
  useEffect(() => {
    if (isFullyMounted) reportFirstScreenMounted();
  }, [isFullyMounted]);

  if (!isSettled) return null;
  if (startup.status === 'failed') return <StorageErrorScreen error={startup.error} />;
  return children;
}
