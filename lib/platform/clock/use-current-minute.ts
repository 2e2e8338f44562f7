import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { subscribeToClock } from './use-device-date';

/** The start of the current minute, refreshed each minute and on resume. */
export function useCurrentMinute(): Date {
  const epochMinute = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(Date.now() / millisecondsInMinute),
  );
  return new Date(epochMinute * millisecondsInMinute);
}
