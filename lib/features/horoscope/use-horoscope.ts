import {
  composeReading,
  listNotableEvents,
  type EditorialReading,
  type HoroscopeContent,
  type NotableEvent,
  type ReadingKey,
} from '@/lib/domain/readings';
import { DEVICE_CLOCK } from '@/lib/domain/time/local-clock';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

/** Reads the sky with the same clock, ayanamsa and node as Transits. */
export function useHoroscope(
  { sign, period, date }: ReadingKey,
  content: HoroscopeContent,
): { reading: EditorialReading; notableEvents: NotableEvent[] } {
  const options = useCalculationOptions();
  const request = { sign, period, date, clock: DEVICE_CLOCK, options };
  return { reading: composeReading(request, content), notableEvents: listNotableEvents(request) };
}
