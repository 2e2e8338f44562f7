import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RowContent, type RowContentProps } from '@/components/ui/RowContent';

/** A row that is not pressable itself. `children` hold any controls under its label. */
export function StaticRow({
  children,
  ...content
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <View className="gap-1.5 px-4 pb-2.5 pt-3">
      <View className="flex-row items-center gap-3">
        <RowContent {...content} />
      </View>
      {children}
    </View>
  );
}
