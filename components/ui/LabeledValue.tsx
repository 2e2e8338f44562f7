import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { Text } from './Text';
import { useIsLargeText } from './use-is-large-text';

interface Props {
  label: ReactNode;
  value: ReactNode;
}

/** One line of a fact list. Strings get the standard text styles. */
export function LabeledValue({ label, value }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={mergeClasses('flex-row items-center gap-x-3', isLargeText && 'flex-wrap')}>
      <View className={isLargeText ? 'shrink' : 'flex-[2]'}>
        {typeof label === 'string' ? <Text variant="muted">{label}</Text> : label}
      </View>
      <View className={isLargeText ? 'ml-auto shrink' : 'flex-[3]'}>
        {typeof value === 'string' ? <Text>{value}</Text> : value}
      </View>
    </View>
  );
}
