/** `getLocales` of expo-localization also loads the browser's number formats, which slows start-up. */
export function getDeviceLanguage(): string {
  return navigator.language;
}
