import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDeviceDate } from '@/lib/domain/time/calendar-date';

export function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Today's local date as `YYYY-MM-DD`, refreshed on resume and after midnight. */
export function useDeviceDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getDeviceDate(new Date()));
}
