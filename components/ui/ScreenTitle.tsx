import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The first row of a top-level screen. `children` hold its actions. */
export function ScreenTitle({ title, subtitle, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className="min-w-32 flex-1">
        <Text variant="title">{title}</Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}
