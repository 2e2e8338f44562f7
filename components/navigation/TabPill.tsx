import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { Icon } from '@/components/ui/Icon';
import { TAB_LIST_PROPS, TAB_ROLE } from '@/components/ui/tab-roles';
import { MAX_LABEL_FONT_SCALE, Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { TAB_DESTINATIONS } from './destinations';
import { openRoute } from './open-route';

/** The screen width, in points, that the five labels need in one row at the default text size. */
const LABEL_ROW_WIDTH = 270;

export function TabPill({
  onHeightChange,
}: {
  onHeightChange: (height: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const maxFontScale = Math.max(1, Math.min(width / LABEL_ROW_WIDTH, MAX_LABEL_FONT_SCALE));
  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      className="absolute bottom-0 w-full max-w-column self-center px-[8px] xs:px-[12px]"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View
        {...TAB_LIST_PROPS}
        className="flex-row rounded-bar border border-border bg-card p-[4px]"
        style={{ boxShadow: `0 6px 16px ${palette.shadow}` }}
      >
        {TAB_DESTINATIONS.map(({ name, path, icon }) => {
          const isActive = pathname === path;
          return (
            <ChoicePressable
              key={name}
              role={TAB_ROLE}
              aria-label={t(`navigation.${name}`)}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`navigation.${name}`)}
              onPress={() => openRoute(path)}
              className={mergeClasses(
                'min-h-[52px] min-w-target grow items-center justify-center gap-[2px] rounded-[20px] border px-px active:opacity-60',
                isActive ? 'border-action bg-actionTint' : 'border-card bg-card',
              )}
            >
              <Icon name={icon} color={isActive ? 'actionText' : 'muted'} />
              <Text
                maxFontSizeMultiplier={maxFontScale}
                className={mergeClasses(
                  'font-strong text-[12px] leading-[16px]',
                  isActive ? 'text-actionText' : 'text-muted',
                )}
              >
                {t(`navigation.${name}`)}
              </Text>
            </ChoicePressable>
          );
        })}
      </View>
    </View>
  );
}
