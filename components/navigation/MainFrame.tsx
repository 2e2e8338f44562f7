import { LinearGradient } from 'expo-linear-gradient';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { useOpenLayers } from '@/components/ui/open-layers';
import { TabBarHeightContext } from '@/components/ui/use-bottom-inset';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { MainHeader } from './MainHeader';
import { TabPill } from './TabPill';

// Off by default on the web, where inactive tabs would otherwise stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens();

/** The header and the floating tab bar around every top-level screen. */
export function MainFrame(): ReactElement {
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const { page } = usePalette();
  const openLayers = useOpenLayers();
  return (
    <View className="flex-1">
      <MainHeader />
      <View role="main" className="flex-1">
        <TabBarHeightContext value={tabBarHeight}>
          <Tabs
            // A browser's Back retraces every step; Android's visits each screen once.
            backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
            tabBar={() => null}
            screenOptions={({ route }) => ({
              headerShown: false,
              // A frozen tab commits no state update, so its modals could not close.
              freezeOnBlur: !openLayers.some(({ routeKey }) => routeKey === route.key),
            })}
          />
        </TabBarHeightContext>
      </View>
      {/* Fades the content out as it scrolls behind the tab bar. */}
      <LinearGradient
        colors={[`${page}00`, page, page]}
        style={{
          position: 'absolute',
          bottom: 0,
          width: '100%',
          height: tabBarHeight,
          pointerEvents: 'none',
        }}
      />
      <TabPill onHeightChange={setTabBarHeight} />
    </View>
  );
}
