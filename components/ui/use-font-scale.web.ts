const DEFAULT_ROOT_FONT_SIZE = 16;

// react-native-web always reports a `fontScale` of 1. Read once, because it forces a style pass.
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** The browser's text size as a multiple of the default. */
export function useFontScale(): number {
  return fontScale;
}
