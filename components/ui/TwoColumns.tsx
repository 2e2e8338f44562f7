import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Stacked on phones, side by side from the `md` breakpoint. */
export function TwoColumns({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  return (
    <View className="gap-3 md:flex-row md:items-start md:gap-4">
      <View className="gap-3 md:flex-1">{start}</View>
      <View className="gap-3 md:flex-1">{end}</View>
    </View>
  );
}
