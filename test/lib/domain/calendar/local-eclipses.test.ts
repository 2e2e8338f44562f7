import { NextLocalSolarEclipse, Observer } from 'astronomy-engine';
import { subDays } from 'date-fns/subDays';
import moment from 'moment-timezone';

import {
  createPlaceCalendar,
  findEclipses,
  findNextEclipse,
  localizeEclipse,
} from '@/lib/domain/calendar';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import publishedContacts from '@/test/fixtures/reference/solar-eclipse-contacts.json';
import { getSecondsError } from '@/test/support/tolerances';

const DALLAS = { latitude: 32.78, longitude: -96.8, zone: 'America/Chicago' };
const NEW_YORK = { latitude: 40.71, longitude: -74.01, zone: 'America/New_York' };
const DELHI = { latitude: 28.61, longitude: 77.21, zone: 'Asia/Kolkata' };

function findLocalEclipse(utcDate, place) {
  const [eclipse] = findEclipses(new Date(utcDate), new Date(addCalendarDays(utcDate, 1)));
  return localizeEclipse(eclipse, createPlaceCalendar(place));
}

test('the phases of 8 April 2024 in Dallas have the times published in the press', () => {
  const times = findLocalEclipse('2024-04-08', DALLAS).phases.map(({ type, from, to }) => [
    type,
    ...[from, to].map((instant) => moment.tz(instant, DALLAS.zone).format('HH:mm')),
  ]);

  expect(times).toEqual([
    ['partial', '12:23', '15:02'],
    ['total', '13:40', '13:44'],
  ]);
});

test.each(publishedContacts.cases)(
  'the contacts of $date at $latitude, $longitude are within 15 s of EclipseWise',
  ({ date, latitude, longitude, phases: expectedPhases }) => {
    const { phases } = findLocalEclipse(date, { latitude, longitude, zone: 'Etc/UTC' });

    const errors = expectedPhases.flatMap((expected) => {
      const { from, to } = phases.find(({ type }) => type === expected.type);
      return [getSecondsError(from, expected.from), getSecondsError(to, expected.to)];
    });

    expect(Math.max(...errors)).toBeLessThan(15);
  },
);

test('a total solar eclipse is partial outside its path', () => {
  expect(findLocalEclipse('2024-04-08', NEW_YORK)).toMatchObject({
    type: 'total',
    visible: { type: 'partial' },
  });
});

test('a solar eclipse during the local night has no phases', () => {
  expect(findLocalEclipse('2024-04-08', DELHI)).toMatchObject({ phases: [], visible: null });
});

// In eclipses.json the lunar eclipse of 7 September 2025 peaks at 18:11 UT.
test('a lunar eclipse around the local midnight is visible throughout its partial phase', () => {
  const { phases, visible } = findLocalEclipse('2025-09-07', DELHI);

  expect(visible).toEqual({ ...phases.find(({ type }) => type === 'partial'), type: 'total' });
});

test('a lunar eclipse around the local noon is not visible', () => {
  expect(findLocalEclipse('2025-09-07', DALLAS).visible).toBeNull();
});

test('a Moon that rises after totality is seen partly eclipsed', () => {
  // The peak is at 16:29 in Delhi, an hour before sunset.
  expect(findLocalEclipse('2022-11-08', DELHI).visible.type).toBe('partial');
});

test('the date is the local one', () => {
  // The peak is at 02:44 UT.
  expect(findLocalEclipse('2024-09-18', DALLAS).date).toBe('2024-09-17');
});

test.each([
  ['Delhi', DELHI],
  ['Dallas', DALLAS],
  ['Sydney', { latitude: -33.87, longitude: 151.21, zone: 'Australia/Sydney' }],
  ['Kanyakumari', { latitude: 8.08, longitude: 77.55, zone: 'Asia/Kolkata' }],
])('ten solar eclipses in %s have the phases of astronomy-engine, within 30 s', (_name, place) => {
  const observer = new Observer(place.latitude, place.longitude, 0);
  let previousPeak = new Date('2009-01-01');

  for (let count = 0; count < 10; count++) {
    const expected = NextLocalSolarEclipse(previousPeak, observer);
    previousPeak = expected.peak.time.date;
    const eclipse = findNextEclipse(subDays(previousPeak, 1));
    const { phases } = localizeEclipse(eclipse, createPlaceCalendar(place));
    const contacts = [
      expected.partial_begin,
      expected.partial_end,
      expected.total_begin,
      expected.total_end,
    ];
    const errors = phases
      .flatMap(({ from, to }) => [from, to])
      .map((instant, index) => Math.abs(instant - contacts[index].time.date));

    expect(phases.at(-1).type).toBe(expected.kind);
    expect(Math.max(...errors)).toBeLessThan(30_000);
  }
});
