import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone the return key always inserts a line break. */
export function isSendKey(_event: TextInputKeyPressEvent): boolean {
  return false;
}
