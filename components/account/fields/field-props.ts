import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

export interface AccountFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
}

/** Makes the return key call `focusNextField` and keeps the keyboard open. */
export function buildNextKeyProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
