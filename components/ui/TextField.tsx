import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the input. Prefer it to a placeholder, which can pass for a value. */
  hint?: string;
  error?: string;
  /** A 44-point control inside the input's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const descriptionId = useId();
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? descriptionId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          className={mergeClasses(
            'min-h-target w-full rounded-control border bg-card px-3 py-2 font-regular text-[1rem] text-foreground',
            error ? 'border-danger' : 'border-line',
            Boolean(trailing) && 'pr-target',
          )}
          {...props}
        />
        {trailing ? <View className="absolute right-0">{trailing}</View> : null}
      </View>
      <FieldError id={descriptionId} message={error} />
      {hint && !error ? (
        <Text id={descriptionId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
