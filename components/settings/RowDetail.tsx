import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** Content under a row, inside the same cell of a RowGroup. */
export function RowDetail({ children }: PropsWithChildren): ReactElement {
  return <View className="px-4 pb-3">{children}</View>;
}
