import type { TextInputProps } from 'react-native';

/** For names and codes, which autocorrect and autofill would damage. */
export const LITERAL_KEYPAD = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

/**
 * For digits mixed with signs, colons and letters. iOS opens on its number layout; Android has no
 * such type and shows the full keyboard, because its numeric keypads lack these characters.
 */
export const MIXED_KEYPAD = {
  ...LITERAL_KEYPAD,
  keyboardType: 'numbers-and-punctuation',
} satisfies TextInputProps;

export const DIGIT_KEYPAD = { ...LITERAL_KEYPAD, inputMode: 'numeric' } satisfies TextInputProps;

/** Turns the return key into Next, which calls `focusNextInput` and keeps the keyboard open. */
export function createNextKeyProps(focusNextInput: () => void): TextInputProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput };
}
