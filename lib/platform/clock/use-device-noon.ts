import { DEVICE_CLOCK, getLocalNoon } from '@/lib/domain/time/local-clock';

import { useDeviceDate } from './use-device-date';

/** Local noon of today. It stands for the whole day where dates are only accurate to a day. */
export function useDeviceNoon(): Date {
  const today = useDeviceDate();
  return getLocalNoon(today, DEVICE_CLOCK);
}
