import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';
import { useDeviceDate } from '@/lib/platform/clock/use-device-date';

/** The device's date within the supported range, and the instant at which Transits reads it. */
export function useToday(): { today: string; noon: Date } {
  const deviceDate = useDeviceDate();
  const today = clampToSupportedDate(deviceDate);
  return { today, noon: getTransitInstant(today) };
}
