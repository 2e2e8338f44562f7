import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/branding/Wordmark';
import { LanguageChips } from '@/components/settings/LanguageChips';
import { ThemeChips } from '@/components/settings/ThemeChips';
import { DraggableHeader } from '@/components/ui/DraggableHeader';
import { DraggableScrollView } from '@/components/ui/DraggableScrollView';
import { IconAction } from '@/components/ui/IconAction';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { SlidingPanel } from '@/components/ui/SlidingPanel';
import { Text } from '@/components/ui/Text';
import { MAX_WIDTHS } from '@/lib/platform/theme/tokens';

import { DRAWER_GROUPS, SETTINGS_DESTINATION } from './destinations';
import { DrawerTile } from './DrawerTile';

export function TileDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={t('navigation.menu')} edge="left" onClose={onClose}>
      <SlidingPanel style={{ flex: 1, width: '100%', maxWidth: MAX_WIDTHS.drawer + insets.left }}>
        <View
          // On the web the drawer takes the first focus, so that Close shows no focus ring.
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          className="flex-1 bg-page web:outline-none"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
        >
          <DraggableHeader className="min-h-header flex-row items-center justify-between border-b border-border pl-gutter pr-1.5">
            <Wordmark />
            <IconAction icon="close-outline" label={t('actions.close')} onPress={onClose} />
          </DraggableHeader>
          <DraggableScrollView contentContainerClassName="grow gap-3 p-gutter">
            {DRAWER_GROUPS.map(({ name, destinations }) => (
              <View key={name} className="gap-1.5">
                <Text variant="eyebrow" role="heading" aria-level={2}>
                  {t(`drawerGroups.${name}`)}
                </Text>
                <View className="flex-row flex-wrap gap-[8px]">
                  {destinations.map((destination) => (
                    <DrawerTile key={destination.name} destination={destination} onOpen={onClose} />
                  ))}
                </View>
              </View>
            ))}
            <View className="mt-auto gap-1 border-t border-border pt-4">
              <Text variant="eyebrow">{t('language.label')}</Text>
              <LanguageChips />
              <Text variant="eyebrow">{t('theme.label')}</Text>
              <ThemeChips />
              <DrawerTile
                destination={SETTINGS_DESTINATION}
                className="mt-1 min-h-target flex-row"
                onOpen={onClose}
              />
            </View>
          </DraggableScrollView>
        </View>
      </SlidingPanel>
    </ModalLayer>
  );
}
