import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useFocusEffect } from 'expo-router';
import { AppState } from 'react-native';

import { reloadDeferralCount } from './reload-deferral';

/** Lets the action that closed a sheet store its result, or open another sheet or screen. */
const DEFERRED_RELOAD_DELAY_MS = 1000;

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

const launchTimeZone = getSystemTimeZone();

function reloadIfTimeZoneChanged(): void {
  if (reloadDeferralCount.getState() > 0) return;
  if (getSystemTimeZone() !== launchTimeZone) void reloadAppAsync('The system time zone changed');
}

function watchTimeZone(): () => void {
  reloadIfTimeZoneChanged();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') reloadIfTimeZoneChanged();
  });
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromDeferrals = reloadDeferralCount.subscribe(() => {
    clearTimeout(retryTimeout);
    retryTimeout = setTimeout(reloadIfTimeZoneChanged, DEFERRED_RELOAD_DELAY_MS);
  });
  return () => {
    subscription.remove();
    unsubscribeFromDeferrals();
    clearTimeout(retryTimeout);
  };
}

/**
 * Hermes caches the time zone of `Date` for the life of its runtime (facebook/hermes#1751).
 * The reload waits until the calling screen has the focus and no sheet is open, so that no form
 * loses its input.
 */
export function useTimeZoneReload(): void {
  useFocusEffect(watchTimeZone);
}
