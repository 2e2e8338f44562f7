import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RowContent, type RowContentProps } from '@/components/ui/RowContent';

/** A labelled row with its options, given as `children`, underneath. */
export function ChoiceRow({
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
