import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface Props {
  start: string;
  middle?: string;
  end: string;
}

export function TimelineAxis({ start, middle, end }: Props): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-2">
      <Text variant="caption" className="flex-1">
        {start}
      </Text>
      <Text variant="caption" className="max-w-[34%] text-center">
        {middle}
      </Text>
      <Text variant="caption" className="flex-1 text-right">
        {end}
      </Text>
    </View>
  );
}
