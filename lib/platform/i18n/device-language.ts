import { getLocales } from 'expo-localization';

/** A BCP 47 tag, such as `en-IN`. */
export function getDeviceLanguage(): string {
  return getLocales()[0].languageTag;
}
