import type { Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

/** A field's validation message, and the input that takes focus when a submit fails on it. */
export interface FieldBinding {
  error?: string;
  ref?: Ref<TextInput>;
}

export function useFieldBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): FieldBinding {
  const { field, fieldState } = useController({ control, name });
  return { error: fieldState.error?.message, ref: field.ref };
}
