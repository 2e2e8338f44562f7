import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props extends PropsWithChildren {
  caption: ReactNode;
  /** A plain caption overlaps the padding of the target above it; a pressable one must not. */
  isCaptionPressable?: boolean;
}

export function StackedCell({ caption, isCaptionPressable, children }: Props): ReactElement {
  return (
    <View className="max-w-full pr-0.5">
      {children}
      {caption ? (
        <View className={isCaptionPressable ? undefined : 'pointer-events-none -mt-3 pb-2'}>
          {caption}
        </View>
      ) : null}
    </View>
  );
}
