import { listOffsetChoices, resolveBirthOffset } from '@/lib/domain/zones';
import { buildProfile } from '@/test/support/records';

const PLACES = {
  Paris: { zone: 'Europe/Paris', latitude: 48.85, longitude: 2.35 },
  Thane: { zone: 'Asia/Kolkata', latitude: 19.2, longitude: 72.97 },
  Pune: { zone: 'Asia/Kolkata', latitude: 18.52, longitude: 73.86 },
  Howrah: { zone: 'Asia/Calcutta', latitude: 22.58, longitude: 88.32 },
};

test.each([
  ['Paris', '2021-10-31T02:30', 'repeated', [7200, 3600]],
  ['Paris', '2021-03-28T02:30', 'skipped', [3600, 7200]],
  ['Thane', '1955-06-01T10:00', 'cityTime', [19_800, 17_460]],
  ['Thane', '1956-01-01T10:00', null, [19_800]],
  ['Thane', '1900-01-01T10:00', null, [17_513]],
  ['Pune', '1950-06-01T10:00', null, [19_800]],
  ['Howrah', '1948-06-01T10:00', 'cityTime', [19_800, 21_200]],
  ['Howrah', '1949-01-01T10:00', null, [19_800]],
])('%s at %s has ambiguity %s and offsets %j', (town, local, ambiguity, expectedSeconds) => {
  expect(listOffsetChoices({ local, ...PLACES[town] })).toMatchObject({
    ambiguity,
    offsets: expectedSeconds.map((seconds) => ({ seconds })),
  });
});

describe('resolveBirthOffset', () => {
  test('uses the zone to the second, not the rounded utcOffsetMin', () => {
    const profile = buildProfile({
      birthDate: '1935-01-15',
      timeZoneId: 'Europe/Amsterdam',
      utcOffsetMin: 20,
    });

    expect(resolveBirthOffset(profile).seconds).toBe(1172);
  });

  test('prefers an override, even of zero', () => {
    const profile = buildProfile({ offsetOverrideSec: 0 });

    expect(resolveBirthOffset(profile)).toEqual({ seconds: 0, kind: 'custom' });
  });

  test('settles a repeated time without an override by utcOffsetMin', () => {
    const profile = buildProfile({
      birthDate: '2021-10-31',
      birthTime: '02:30',
      timeZoneId: 'Europe/Paris',
      utcOffsetMin: 60,
    });

    expect(resolveBirthOffset(profile)).toEqual({ seconds: 3600, kind: 'standard' });
  });

  test('uses utcOffsetMin for an unknown zone', () => {
    expect(resolveBirthOffset(buildProfile({ timeZoneId: 'Asia/Nowhere' })).seconds).toBe(19_800);
  });
});
