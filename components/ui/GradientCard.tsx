import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/lib/platform/theme/use-palette';

/** Its text must use the `onHero` and `onHeroAccent` colours. */
export function GradientCard({ children }: PropsWithChildren): ReactElement {
  const { heroStart, heroEnd } = usePalette();
  return (
    <View className="overflow-hidden rounded-card border border-border">
      <LinearGradient colors={[heroStart, heroEnd]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View className="gap-4 p-4">{children}</View>
      </LinearGradient>
    </View>
  );
}
