import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { usePalette } from '@/lib/platform/theme/use-palette';

interface Props extends PropsWithChildren {
  className?: string;
  contentClassName?: string;
}

/** Its text must use the `onHero` and `onHeroAccent` colours. */
export function GradientCard({ className, contentClassName, children }: Props): ReactElement {
  const { heroStart, heroEnd } = usePalette();
  return (
    <View className={mergeClasses('overflow-hidden rounded-card border border-border', className)}>
      <LinearGradient colors={[heroStart, heroEnd]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View className={mergeClasses('gap-4 p-4', contentClassName)}>{children}</View>
      </LinearGradient>
    </View>
  );
}
