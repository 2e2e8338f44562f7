import { millisecondsInHour } from 'date-fns/constants';

import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import { resolveBirthWindow } from '@/lib/features/chart/birth-window';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';
import { SEATTLE, SEATTLE_UNSURE } from '@/test/support/seattle-birth';

const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };
const PARIS = { latitude: 48.86, longitude: 2.35, timeZoneId: 'Europe/Paris', utcOffsetMin: 60 };

async function resolveBirth(overrides) {
  return (await resolveBirthWindow(buildProfile(overrides))).birth;
}

test('an approximate time spans its tolerance on both sides', async () => {
  expect(await resolveBirth({ timeCertainty: 'approximate', timeToleranceMin: 45 })).toMatchObject({
    from: new Date('1990-06-15T05:45+05:30'),
    instant: new Date('1990-06-15T06:30+05:30'),
    to: new Date('1990-06-15T07:15+05:30'),
  });
});

test('an unknown time spans the local day, with noon as its nominal instant', async () => {
  expect(await resolveBirth(UNKNOWN_TIME)).toMatchObject({
    from: new Date('1990-06-15T00:00+05:30'),
    instant: new Date('1990-06-15T12:00+05:30'),
    to: new Date('1990-06-16T00:00+05:30'),
    hasBirthTime: false,
  });
});

test.each([
  ['2021-03-28', 23],
  ['2021-10-31', 25],
])('an unknown time in Paris on %s spans %d hours', async (birthDate, hourCount) => {
  const { from, to } = await resolveBirth({ ...PARIS, ...UNKNOWN_TIME, birthDate });
  expect(to - from).toBe(hourCount * millisecondsInHour);
});

test('the zone’s offset applies to the second, not the stored minutes', async () => {
  const { instant } = await resolveBirth({
    birthDate: '1935-01-15',
    latitude: 52.37,
    longitude: 4.9,
    timeZoneId: 'Europe/Amsterdam',
    utcOffsetMin: 20,
  });
  expect(instant).toEqual(new Date('1935-01-15T06:10:28Z'));
});

test('a custom offset moves the whole day of an unknown time', async () => {
  expect(await resolveBirth({ ...UNKNOWN_TIME, offsetOverrideSec: 3600 })).toMatchObject({
    from: new Date('1990-06-15T00:00+01:00'),
    to: new Date('1990-06-16T00:00+01:00'),
  });
});

test('an imported profile with an unknown zone uses its stored offset', async () => {
  const { instant } = await resolveBirth({ timeZoneId: 'Mars/Olympus', utcOffsetMin: 120 });
  expect(instant).toEqual(new Date('1990-06-15T06:30+02:00'));
});

test('an approximate time with no tolerance spans the widest one', async () => {
  const { from, to } = await resolveBirth({ timeCertainty: 'approximate' });
  expect(to - from).toBe(6 * millisecondsInHour);
});

test('an approximate time keeps its length across a clock change', async () => {
  const birth = await resolveBirth({
    ...PARIS,
    birthDate: '2021-03-28',
    birthTime: '01:45',
    timeCertainty: 'approximate',
    timeToleranceMin: 30,
  });
  expect(birth).toMatchObject({
    from: new Date('2021-03-28T01:15+01:00'),
    to: new Date('2021-03-28T03:15+02:00'),
  });
});

test('a clock change at the following midnight is outside an unknown time', async () => {
  const saoPaulo = { latitude: -23.55, longitude: -46.63, timeZoneId: 'America/Sao_Paulo' };
  const profile = buildProfile({ ...saoPaulo, ...UNKNOWN_TIME, birthDate: '2018-11-03' });
  expect((await resolveBirthWindow(profile)).clock.transition).toBeNull();
});

describe('formatBirthplaceTime', () => {
  test('adds the date to a time on another day', async () => {
    const profileChart = await computeProfileChart(buildProfile());
    expect(formatBirthplaceTime(profileChart, new Date('1990-06-14T23:40+05:30'), locale)).toBe(
      '23:40 on 14 Jun',
    );
  });

  test('distinguishes the two occurrences of a repeated hour', async () => {
    const profileChart = await computeProfileChart(
      buildProfile({ ...PARIS, ...UNKNOWN_TIME, birthDate: '2021-10-31' }),
    );
    const times = ['00:30', '01:30'].map((time) =>
      formatBirthplaceTime(profileChart, new Date(`2021-10-31T${time}Z`), locale),
    );
    expect(times).toEqual(['02:30 (UTC+02:00)', '02:30 (UTC+01:00)']);
  });
});

test('the seconds of a birth time are part of its instant', async () => {
  expect((await resolveBirth({ birthSecond: 45 })).instant).toEqual(
    new Date('1990-06-15T06:30:45+05:30'),
  );
});

describe('a birth in Seattle in the summer of 1957', () => {
  test('"Not sure" spans the stated time at both offsets', async () => {
    expect(await resolveBirth(SEATTLE_UNSURE)).toMatchObject({
      from: new Date('1957-07-10T09:00-07:00'),
      to: new Date('1957-07-10T09:00-08:00'),
    });
  });

  test('"Not sure" adds to the tolerance of an approximate time', async () => {
    expect(
      await resolveBirth({ ...SEATTLE_UNSURE, timeCertainty: 'approximate', timeToleranceMin: 15 }),
    ).toMatchObject({
      from: new Date('1957-07-10T08:45-07:00'),
      to: new Date('1957-07-10T09:15-08:00'),
    });
  });

  test('"Not sure" spans the day at both offsets when the time is unknown', async () => {
    expect(await resolveBirth({ ...SEATTLE_UNSURE, ...UNKNOWN_TIME })).toMatchObject({
      from: new Date('1957-07-10T00:00-07:00'),
      to: new Date('1957-07-11T00:00-08:00'),
    });
  });

  test.each([
    ['sets an offset', { offsetOverrideSec: -25_200 }],
    ['moves the birth', PARIS],
  ])('"Not sure" lapses when a device without that field %s', async (_, changes) => {
    const { from, to } = await resolveBirth({ ...SEATTLE_UNSURE, ...changes });

    expect(to).toEqual(from);
  });

  test.each([
    [SEATTLE, true],
    [SEATTLE_UNSURE, false],
    [{ ...SEATTLE, offsetOverrideSec: -25_200 }, false],
  ])(
    'only an unanswered question leaves the offset unconfirmed (%#)',
    async (overrides, expected) => {
      const { clock } = await resolveBirthWindow(buildProfile(overrides));

      expect(clock.isOffsetUnconfirmed).toBe(expected);
    },
  );
});
