import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server runs beside Metro, so a phone reaches it at the host that served the bundle. */
export function getDevServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;

  const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
}
