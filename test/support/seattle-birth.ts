/** Los Angeles, which names the zone, had daylight saving in 1957. Washington State had none. */
export const SEATTLE = {
  birthDate: '1957-07-10',
  birthTime: '09:00',
  placeLabel: 'Seattle',
  latitude: 47.61,
  longitude: -122.33,
  timeZoneId: 'America/Los_Angeles',
  utcOffsetMin: -420,
};

export const SEATTLE_UNSURE = { ...SEATTLE, possibleOffsetsSec: [-25_200, -28_800] };
