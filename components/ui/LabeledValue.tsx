import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: ReactNode;
  value: ReactNode;
}

/** One line of a fact list. Strings get the standard text styles. */
export function LabeledValue({ label, value }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-[2]">
        {typeof label === 'string' ? <Text variant="muted">{label}</Text> : label}
      </View>
      <View className="flex-[3]">{typeof value === 'string' ? <Text>{value}</Text> : value}</View>
    </View>
  );
}
