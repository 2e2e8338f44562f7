import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Text } from './Text';

interface Props extends Pick<PressableProps, 'aria-label' | 'onPress'> {
  label: string;
}

/** A short fact that opens its explanation. */
export function FactChip({ label, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-target min-w-target max-w-full justify-center active:opacity-60"
      {...props}
    >
      <View className="rounded-sheet border border-line px-2 pb-[5px] pt-[7px]">
        <Text variant="caption" className="font-strong text-accent">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
