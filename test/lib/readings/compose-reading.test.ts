import { composeReading } from '@/lib/readings';

const ARIES = 0;
const TAURUS = 1;
const CANCER = 3;
const CAPRICORN = 9;
const PISCES = 11;
const REVATI = 26;

const listFactors = (sign, period, date) => composeReading({ sign, period, date }).factors;

function findEvent(period, date, body) {
  const event = listFactors(ARIES, period, date).find(
    (factor) => factor.body === body && factor.instant,
  );
  return { kind: event.kind, sign: event.sign, date: event.instant.toISOString().slice(0, 10) };
}

describe('the sky behind a reading', () => {
  test('the solar eclipse of 8 April 2024 is a new Moon in Revati, the 9th house from Cancer', () => {
    expect(listFactors(CANCER, 'day', '2024-04-08')).toEqual([
      { kind: 'placement', body: 'moon', sign: PISCES, house: 9 },
      { kind: 'nakshatra', body: 'moon', nakshatra: REVATI },
      { kind: 'phase', body: 'moon', phase: 'new' },
    ]);
  });

  test.each([
    ['2022-11-01', 'waxing'],
    ['2022-11-08', 'full'],
    ['2022-11-16', 'waning'],
  ])('around the lunar eclipse of 8 November 2022, %s is %s', (date, phase) => {
    expect(listFactors(ARIES, 'day', date)).toContainEqual({ kind: 'phase', body: 'moon', phase });
  });

  test('January 2024 turns on Makara Sankranti, 14 January in UTC', () => {
    expect(findEvent('month', '2024-01-01', 'sun')).toEqual({
      kind: 'ingress',
      sign: CAPRICORN,
      date: '2024-01-14',
    });
  });

  test('Jupiter’s ingress of 1 May 2024 outranks the other events of its week', () => {
    expect(findEvent('week', '2024-05-03', 'jupiter')).toEqual({
      kind: 'ingress',
      sign: TAURUS,
      date: '2024-05-01',
    });
  });

  test('retrograde Saturn’s return to Capricorn on 12 July 2022 is a re-entry', () => {
    expect(findEvent('month', '2022-07-01', 'saturn')).toEqual({
      kind: 'reentry',
      sign: CAPRICORN,
      date: '2022-07-12',
    });
  });

  test('a weekly text names the weekday of Mercury’s station on 25 April 2024', () => {
    const { text } = composeReading({ sign: ARIES, period: 'week', date: '2024-04-22' });

    expect(text).toMatch(/Mercury[^.]*Thursday|Thursday[^.]*Mercury/);
  });
});

describe('periods', () => {
  test.each([
    ['week', '2026-12-28', '2027-01-03'],
    ['month', '2024-02-01', '2024-02-29'],
  ])('the %s from %s to %s has one reading', (period, firstDate, lastDate) => {
    expect(composeReading({ sign: TAURUS, period, date: lastDate })).toEqual(
      composeReading({ sign: TAURUS, period, date: firstDate }),
    );
  });

  test.each([
    ['day', '1800-01-01', '1800-01-01'],
    ['week', '1800-01-01', '1799-12-30'],
    ['month', '1800-01-01', '1800-01'],
    ['day', '2100-12-31', '2100-12-31'],
    ['week', '2100-12-31', '2100-12-27'],
    ['month', '2100-12-31', '2100-12'],
  ])('the %s of %s has a complete reading', (period, date, dateKey) => {
    expect(composeReading({ sign: PISCES, period, date })).toMatchObject({
      id: `pisces-${period}-${dateKey}`,
      sign: PISCES,
      period,
      dateKey,
      text: expect.stringMatching(/\.\n\n.+\.$/),
      luckyIntention: expect.stringMatching(/\.$/),
      luckyColor: expect.stringMatching(/^[A-Z]/),
      prompt: expect.stringMatching(/\?$/),
    });
  });
});

test.each([
  { sign: 12 },
  { sign: 1.5 },
  { period: 'year' },
  { date: '1799-12-31' },
  { date: '2101-01-01' },
  { date: '2027-02-29' },
  { date: '8 January 2027' },
])('a request with %j throws a RangeError', (overrides) => {
  const request = { sign: ARIES, period: 'day', date: '2027-01-08', ...overrides };

  expect(() => composeReading(request)).toThrow(RangeError);
});
