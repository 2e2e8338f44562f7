import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Frames content that leaves the device. */
export function OutgoingSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="eyebrow" role="heading" aria-level={3}>
        {title}
      </Text>
      <View className="gap-3 rounded-control border border-border bg-page p-3">{children}</View>
    </View>
  );
}
