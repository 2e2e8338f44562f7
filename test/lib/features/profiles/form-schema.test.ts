import * as v from 'valibot';

import { profileSchema } from '@/lib/contract/records';
import { splitDate } from '@/lib/domain/input/date-input';
import * as zones from '@/lib/domain/zones';
import { createFormSchema } from '@/lib/features/profiles/form-schema';
import { createFormValues, EMPTY_FORM_VALUES } from '@/lib/features/profiles/form-values';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const PARIS = { latitude: '48.85', longitude: '2.35' };
const BAIRGANIA = { latitude: '26.74', longitude: '85.27' };
const HONOLULU = { latitude: '21.3', longitude: '-157.86' };
const BOMBAY = { latitude: '18.96', longitude: '72.83' };

const schema = createFormSchema(zones, locale);

function buildValues({
  date = '1990-06-15',
  calendar = 'gregorian',
  time = {},
  place = {},
  offset = {},
  ...overrides
} = {}) {
  return {
    ...EMPTY_FORM_VALUES,
    name: 'Asha',
    date: { ...splitDate(date), calendar },
    offset: { ...EMPTY_FORM_VALUES.offset, ...offset },
    time: { ...EMPTY_FORM_VALUES.time, clock: '6:30', ...time },
    place: { ...EMPTY_FORM_VALUES.place, latitude: '28.61', longitude: '77.21', ...place },
    ...overrides,
  };
}

function listIssues(values) {
  const issues = v.safeParse(schema, values).issues ?? [];
  return issues.map((issue) => ({ path: v.getDotPath(issue), message: issue.message }));
}

// It is 01:30 on 11 March in Delhi, and 10:00 on 10 March in Honolulu.
beforeAll(() => jest.useFakeTimers({ now: new Date('2026-03-10T20:00Z') }));
afterAll(() => jest.useRealTimers());

test('typed values become the fields of a profile', () => {
  expect(v.parse(schema, buildValues({ name: ' Asha\n Rao ' }))).toEqual({
    name: 'Asha Rao',
    groupName: null,
    note: null,
    birthDate: '1990-06-15',
    birthTime: '06:30',
    birthSecond: null,
    timeCertainty: 'exact',
    timeToleranceMin: null,
    placeLabel: '',
    latitude: 28.61,
    longitude: 77.21,
    timeZoneId: 'Asia/Kolkata',
    utcOffsetMin: 330,
    offsetOverrideSec: null,
    possibleOffsetsSec: null,
    isPositionApproximate: null,
    placeSource: 'manual',
  });
});

test.each([
  [{ name: '   ' }, 'name', /Enter a name/],
  [{ name: '\u200b' }, 'name', /Enter a name/],
  [{ name: 'a'.repeat(41) }, 'name', /at most 40/],
  [{ date: '1799-12-31' }, 'date', /1 January 1800/],
  [{ date: '1990-02-30' }, 'date', /only 28 days/],
  [{ date: '2026-03-12' }, 'date', /future/],
  [{ date: '2026-03-11', place: HONOLULU }, 'date', /future/],
  [{ date: '2026-03-11', time: { clock: '1:31' } }, 'time.clock', /future/],
  [{ time: { certainty: 'approximate', tolerance: '4' } }, 'time.tolerance', /5 to 180/],
  [{ time: { certainty: 'approximate', tolerance: '181' } }, 'time.tolerance', /5 to 180/],
  [{ place: { latitude: '91' } }, 'place.latitude', /−90 to 90/],
  [{ place: { label: 'a'.repeat(201) } }, 'place.label', /at most 200/],
  [{ place: { zone: 'Asia/Delhi' } }, 'place.zone', /No time zone has that name/],
  [{ place: { zone: 'est' } }, 'place.zone', /EST can stand for more than one zone/],
  [{ place: { zone: 'UTC+5:30' } }, 'place.zone', /an offset, not a zone/],
  [{ place: BAIRGANIA }, 'place.zoneSource', /Choose the time zone/],
  [
    { date: '2021-10-31', time: { clock: '2:30' }, place: PARIS },
    'offset.isUnsure',
    /Choose an offset/,
  ],
  [
    { date: '2021-03-28', time: { clock: '2:30' }, place: PARIS },
    'offset.isUnsure',
    /Choose an offset/,
  ],
  [{ date: '1950-01-26', place: BOMBAY }, 'offset.isUnsure', /Choose an offset/],
  [{ place: { pendingQuery: 'Pune' } }, 'place.pendingQuery', /Choose one of the matches/],
  [{ place: { latitude: '77.21', longitude: '28.61' } }, 'place.latitude', /Confirm or correct/],
  [{ needsPlaceReview: true }, 'needsPlaceReview', /confirm/],
])('%j has one issue, at %s', (overrides, path, expectedMessage) => {
  expect(listIssues(buildValues(overrides))).toEqual([
    { path, message: expect.stringMatching(expectedMessage) },
  ]);
});

test('an empty form reports every required field at once', () => {
  expect(listIssues(EMPTY_FORM_VALUES).map(({ path }) => path)).toEqual([
    'name',
    'date',
    'time.clock',
    'place.latitude',
    'place.longitude',
  ]);
});

test.each([
  [{ date: '1800-01-01' }, { utcOffsetMin: 309, offsetOverrideSec: null }],
  [{ date: '2026-03-11', time: { clock: '1:30' } }, { birthDate: '2026-03-11' }],
  [{ date: '2026-03-11', time: { certainty: 'unknown' } }, { birthTime: null }],
  [{ time: { certainty: 'unknown', clock: '?', tolerance: '?' } }, { timeToleranceMin: null }],
  [{ time: { certainty: 'approximate', tolerance: '±६०' } }, { timeToleranceMin: 60 }],
  [{ place: { zone: 'asia/calcutta' } }, { timeZoneId: 'Asia/Kolkata' }],
  [{ place: { latitude: '48.85, 2.35', longitude: '' } }, { timeZoneId: 'Europe/Paris' }],
  [{ place: { ...BAIRGANIA, zone: 'Asia/Kolkata', zoneSource: 'place' } }, { utcOffsetMin: 330 }],
  [
    { place: { ...BAIRGANIA, zone: 'Asia/Kathmandu', zoneSource: 'border' } },
    { utcOffsetMin: 345 },
  ],
  [{ date: '1943-06-15' }, { utcOffsetMin: 390 }],
  [{ date: '1935-01-15', place: { latitude: '52.37', longitude: '4.89' } }, { utcOffsetMin: 20 }],
  [{ place: BAIRGANIA, offset: { text: '+5:30' } }, { offsetOverrideSec: 19_800 }],
  [{ offset: { text: '+5:53:20' } }, { utcOffsetMin: 353, offsetOverrideSec: 21_200 }],
  [{ time: { clock: '6:30:45' } }, { birthTime: '06:30', birthSecond: 45 }],
  [{ date: '1900-03-10', calendar: 'julian' }, { birthDate: '1900-03-23' }],
  [{ date: '1924-03-10', calendar: 'julian' }, { birthDate: '1924-03-10' }],
  [
    { place: { latitude: '78.22', longitude: '15.63', isPositionConfirmed: true } },
    { latitude: 78.22 },
  ],
  [
    { date: '1950-01-26', place: BOMBAY, offset: { isUnsure: true } },
    { utcOffsetMin: 330, offsetOverrideSec: null, possibleOffsetsSec: [19_800, 17_460] },
  ],
  [{ place: BAIRGANIA, offset: { isUnsure: true } }, { possibleOffsetsSec: [19_800, 20_700] }],
  [{ offset: { isUnsure: true } }, { possibleOffsetsSec: null }],
])('%j is accepted as %j', (overrides, expectedFields) => {
  expect(v.parse(schema, buildValues(overrides))).toMatchObject(expectedFields);
});

test.each([
  {},
  { birthTime: null, timeCertainty: 'unknown' },
  { timeCertainty: 'approximate', timeToleranceMin: 45, placeSource: 'device' },
  { timeZoneId: 'Asia/Kathmandu', utcOffsetMin: 345 },
  { offsetOverrideSec: -1172, utcOffsetMin: -20 },
  { birthSecond: 45 },
  { placeSource: 'search', isPositionApproximate: true },
  {
    birthDate: '1950-01-26',
    latitude: 18.96,
    longitude: 72.83,
    possibleOffsetsSec: [19_800, 17_460],
  },
  { latitude: 26.74, longitude: 85.27, possibleOffsetsSec: [19_800, 20_700] },
])('opening and saving a profile with %j changes nothing', (overrides) => {
  const profile = buildProfile(overrides);

  const draft = v.parse(schema, createFormValues(profile, zones));

  expect(v.parse(profileSchema, { ...profile, ...draft })).toEqual(profile);
});

describe('a stored fixed offset', () => {
  const profile = buildProfile({
    latitude: 48.85,
    longitude: 2.35,
    timeZoneId: 'Europe/Paris',
    utcOffsetMin: 0,
    offsetOverrideSec: 0,
  });
  const values = createFormValues(profile, zones);
  const changeField = (fieldName, changes) => ({
    ...values,
    [fieldName]: { ...values[fieldName], ...changes },
  });

  test.each([
    ['time', { clock: '06:32' }],
    ['time', { certainty: 'unknown' }],
    ['date', { day: '16' }],
    ['place', { latitude: '48.86' }],
  ])('is kept when the %s changes to %j', (fieldName, changes) => {
    expect(v.parse(schema, changeField(fieldName, changes)).offsetOverrideSec).toBe(0);
  });

  test.each([
    ['date', { month: '1' }],
    ['place', BOMBAY],
  ])(
    'is questioned when the %s changes to %j, where the zone’s offset differs',
    (fieldName, changes) => {
      expect(listIssues(changeField(fieldName, changes))).toMatchObject([
        { path: 'offset.isUnsure' },
      ]);
    },
  );
});
