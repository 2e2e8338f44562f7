import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from './ChipGroup';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** A ChipGroup with a visible label, for forms. */
export function ChipField<Value extends string | number>({
  hint,
  error,
  ...chips
}: ComponentProps<typeof ChipGroup<Value>> & { hint?: string; error?: string }): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="label" aria-hidden>
        {chips.label}
      </Text>
      <ChipGroup {...chips} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
      <FieldError message={error} />
    </View>
  );
}
