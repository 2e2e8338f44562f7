import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      className="border-b border-border bg-page"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-header w-full max-w-page flex-row items-center justify-between gap-1 self-center px-[8px]">
        {children}
      </View>
    </View>
  );
}
