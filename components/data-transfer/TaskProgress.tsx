import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { Text } from '@/components/ui/Text';

export function TaskProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <ProgressMeter label={label} fraction={fraction} />
    </View>
  );
}
