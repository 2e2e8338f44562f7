import { addMinutes } from 'date-fns/addMinutes';

import { castChartWindow } from '@/lib/domain/astrology';

export const DELHI = { latitude: 28.61, longitude: 77.21 };
const TORONTO = { latitude: 43.65, longitude: -79.38 };

export function castWindowAround(
  isoInstant,
  position,
  { toleranceMinutes = 0, hasBirthTime = true } = {},
) {
  const instant = new Date(isoInstant);
  return castChartWindow({
    ...position,
    instant,
    from: addMinutes(instant, -toleranceMinutes),
    to: addMinutes(instant, toleranceMinutes),
    hasBirthTime,
  });
}

/** Delhi, 1990-06-15 06:30 IST: Gemini rising, the Moon in Shatabhisha, the Sun late in Taurus. */
export function castDelhiWindow(options?) {
  return castWindowAround('1990-06-15T01:00Z', DELHI, options);
}

/**
 * Toronto, 1999-10-08 19:42 EDT, twelve hours before a new Moon in Virgo. Aries rises, holding
 * Jupiter and Saturn, both retrograde. Rahu is in Cancer, Venus in Leo and Mercury in Libra.
 */
export function castTorontoWindow(options?) {
  return castWindowAround('1999-10-08T23:42Z', TORONTO, options);
}
