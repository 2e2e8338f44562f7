import { secondsInDay } from 'date-fns/constants';

import { containsPosition, type GeoBounds } from './geo-bounds';
import type { GeoPosition } from './input-ranges';

export const SECONDS_PER_DEGREE = 240;

/** Land that has kept the date of the other side of 180°. The times are the tz database's, in UTC. */
const DATE_LINE_DEVIATIONS: { bounds: GeoBounds; from?: string; to?: string }[] = [
  // Eastern Chukotka.
  { bounds: [64, 72, -180, -169] },
  // From the Chatham Islands through Tonga and eastern Fiji to Wallis.
  { bounds: [-45, -13, -180, -173.3] },
  // Alaska, its panhandle, and the western Aleutians.
  { bounds: [51, 72, -180, -141], to: '1867-10-19T00:31Z' },
  { bounds: [54.6, 59.8, -141, -130], to: '1867-10-19T00:31Z' },
  { bounds: [51, 53.5, 172, 180], from: '1867-10-19T00:31Z' },
  // Both Samoas; later Samoa and Tokelau.
  { bounds: [-15, -11, -173, -168], to: '1892-07-04T11:27Z' },
  { bounds: [-14.2, -8, -173, -171.15], from: '2011-12-30T10:00Z' },
  // The Cook Islands.
  { bounds: [-22.5, -8.5, -166, -157], to: '1899-12-25T10:39Z' },
  // The Phoenix and Line Islands.
  { bounds: [-5, 5, -175, -154], from: '1994-12-31T10:00Z' },
  // The Philippines, Marianas and Carolines; Palawan.
  { bounds: [5, 21.2, 119.4, 163.5], to: '1844-12-31T15:56Z' },
  { bounds: [7.7, 12.5, 116.9, 119.4], to: '1844-12-31T15:56Z' },
  // Kwajalein.
  { bounds: [8.6, 9.5, 166.8, 167.8], from: '1969-09-30T13:00Z', to: '1993-08-21T12:00Z' },
];

/** Local mean time in seconds east of UTC, on the position's side of the date line at `instant`. */
export function estimateUtcOffset(position: GeoPosition, instant: Date): number {
  const isBeyondDateLine = DATE_LINE_DEVIATIONS.some(
    ({ bounds, from, to }) =>
      containsPosition(bounds, position) &&
      (from === undefined || instant >= new Date(from)) &&
      (to === undefined || instant < new Date(to)),
  );
  const meanSeconds = position.longitude * SECONDS_PER_DEGREE;
  return isBeyondDateLine ? meanSeconds - Math.sign(meanSeconds) * secondsInDay : meanSeconds;
}
