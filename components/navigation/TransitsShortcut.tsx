import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { openRoute } from './open-route';

const PATHS_WITH_SHORTCUT = ['/', '/horoscope', '/calendar'];

/** Renders nothing outside `PATHS_WITH_SHORTCUT`. */
export function TransitsShortcut(): ReactElement | null {
  const { t } = useTranslation();
  const pathname = usePathname();
  if (!PATHS_WITH_SHORTCUT.includes(pathname)) return null;
  const label = t('navigation.transits');
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => openRoute('/transits')}
      className="h-target min-w-target items-center justify-center px-[3px] active:opacity-60"
    >
      <Icon name="planet-outline" />
      {/* It shares the header's one row, so it keeps its size like a tab's label. */}
      <Text allowFontScaling={false} className="font-strong text-[12px] leading-[16px] text-accent">
        {label}
      </Text>
    </Pressable>
  );
}
