import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useFontScale } from './use-font-scale';

/** With less room than this beside the actions, they move below the title. */
const MIN_TITLE_WIDTH = 128;

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The first row of a top-level screen. `children` hold its actions. */
export function ScreenTitle({ title, subtitle, children }: Props): ReactElement {
  const fontScale = useFontScale();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-full grow" style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>
        <Text variant="title">{title}</Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}
