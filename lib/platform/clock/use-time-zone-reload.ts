import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { AppState } from 'react-native';

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

const launchTimeZone = getSystemTimeZone();

function reloadIfTimeZoneChanged(): void {
  if (getSystemTimeZone() !== launchTimeZone) void reloadAppAsync('The system time zone changed');
}

function watchTimeZone(): () => void {
  reloadIfTimeZoneChanged();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') reloadIfTimeZoneChanged();
  });
  return () => subscription.remove();
}

/**
 * Hermes caches the time zone of `Date` for the life of its runtime (facebook/hermes#1751).
 * The reload waits until the calling screen has the focus, so a form above it keeps its input.
 */
export function useTimeZoneReload(): void {
  useFocusEffect(watchTimeZone);
}
