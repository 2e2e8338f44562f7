import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/branding/Wordmark';
import { ThemeChips } from '@/components/settings/ThemeChips';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { SlideIn } from '@/components/ui/SlideIn';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { MAX_WIDTHS } from '@/lib/platform/theme/tokens';

import { DRAWER_DESTINATIONS } from './destinations';
import { openRoute } from './open-route';

export function TileDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={t('navigation.menu')} onClose={onClose}>
      <SlideIn
        from="left"
        style={{ flex: 1, width: '100%', maxWidth: MAX_WIDTHS.drawer + insets.left }}
      >
        <View
          // On the web the drawer takes the first focus, so that Close shows no focus ring.
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          className="flex-1 bg-page web:outline-none"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
        >
          <View className="min-h-header flex-row items-center justify-between border-b border-border pl-gutter pr-1.5">
            <Wordmark />
            <IconAction icon="close-outline" label={t('actions.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="grow gap-3 p-gutter">
            <Text variant="eyebrow">{t('navigation.explore')}</Text>
            <View className="flex-row flex-wrap gap-[8px]">
              {DRAWER_DESTINATIONS.map(({ name, path, icon }) => (
                <Pressable
                  key={name}
                  role="button"
                  aria-label={t(`navigation.${name}`)}
                  aria-current={pathname === path ? 'page' : undefined}
                  onPress={() => {
                    onClose();
                    openRoute(path);
                  }}
                  className={mergeClasses(
                    'min-h-[91px] min-w-[91px] grow items-center justify-center gap-2 rounded-card border px-[2px] py-2 active:opacity-60',
                    pathname === path ? 'border-accent bg-accentTint' : 'border-border bg-card',
                  )}
                >
                  <Icon name={icon} size={26} />
                  <Text variant="caption" className="text-center font-strong text-foreground">
                    {t(`navigation.${name}`)}
                  </Text>
                </Pressable>
              ))}
            </View>
            <View className="mt-auto gap-1 border-t border-border pt-4">
              <Text variant="eyebrow">{t('theme.label')}</Text>
              <ThemeChips />
            </View>
          </ScrollView>
        </View>
      </SlideIn>
    </ModalLayer>
  );
}
