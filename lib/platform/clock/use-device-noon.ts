import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { useDeviceDate } from './use-device-date';

/** Local noon of today. It stands for the whole day where dates are only accurate to a day. */
export function useDeviceNoon(): Date {
  const today = useDeviceDate();
  return useMemo(() => parseISO(`${today}T12:00`), [today]);
}
