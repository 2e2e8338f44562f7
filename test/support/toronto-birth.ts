/** Aries ascendant, Saturn and Jupiter in Aries, Moon in Virgo, Ketu in Capricorn. */
export const TORONTO_BIRTH = {
  name: 'Maya',
  birthDate: '1999-10-08',
  birthTime: '19:42',
  placeLabel: 'Toronto',
  latitude: 43.65,
  longitude: -79.38,
  timeZoneId: 'America/Toronto',
  utcOffsetMin: -240,
};
