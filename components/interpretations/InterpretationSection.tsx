import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface Props extends PropsWithChildren {
  title: string;
  introduction?: string;
}

/** A heading over cards, which take two columns from the `md` breakpoint. */
export function InterpretationSection({ title, introduction, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <View>
        <Text variant="heading">{title}</Text>
        {introduction ? <Text variant="muted">{introduction}</Text> : null}
      </View>
      <View className="gap-3 md:flex-row md:flex-wrap">{children}</View>
    </View>
  );
}
