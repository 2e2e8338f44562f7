import type { TextInputKeyPressEvent } from 'react-native';

/** Safari ends a composition before its Enter arrives, and marks that Enter only with this code. */
const IME_KEY_CODE = 229;

/** Enter sends, except with Shift, during IME composition, and on a touch screen's keyboard. */
export function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, keyCode, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return false;
  return !matchMedia('(pointer: coarse)').matches;
}
