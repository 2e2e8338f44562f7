import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { convertToInstant, convertToLocal } from './local-time';

/** Converts between instants and the `YYYY-MM-DDTHH:mm` times of one time zone. */
export interface LocalClock {
  convertToInstant: (local: string) => Date;
  convertToLocal: (instant: Date) => string;
}

/** The device's time zone, with its changes of offset. */
export const DEVICE_CLOCK: LocalClock = {
  convertToInstant: (local) => parseISO(local),
  convertToLocal: (instant) => lightFormat(instant, "yyyy-MM-dd'T'HH:mm"),
};

export function createFixedOffsetClock(offsetSeconds: number): LocalClock {
  return {
    convertToInstant: (local) => convertToInstant(local, offsetSeconds),
    convertToLocal: (instant) => convertToLocal(instant, offsetSeconds),
  };
}

export const NOON = '12:00';

/** The instant that stands for `date` (`YYYY-MM-DD`) in readings, transits and dashas. */
export function getLocalNoon(date: string, clock: LocalClock): Date {
  return clock.convertToInstant(`${date}T${NOON}`);
}
