import * as content from '@/content/en/horoscope';
import { computeBodyPositions } from '@/lib/domain/astrology';
import { composeReading } from '@/lib/domain/readings';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { createFixedOffsetClock } from '@/lib/domain/time/local-clock';
import events from '@/test/fixtures/reference/events.json';
import panchanga from '@/test/fixtures/reference/panchanga.json';

const TAURUS = 1;
const AQUARIUS = 10;
const INDIA = { utcOffsetSeconds: 19_800 };
const RAMAN = { ayanamsa: 'raman', node: 'mean' };

const composeForTaurus = (period, date, sky = { utcOffsetSeconds: 0 }) =>
  composeReading({ sign: TAURUS, period, date, ...sky }, content);

describe('a daily reading', () => {
  // The reference days on which the nakshatra at sunrise is also the one at 12:00 UTC.
  const noonCases = panchanga.cases
    .filter(({ date, at, nakshatra }) => at < `${date}T11:55` && nakshatra.end > `${date}T12:05`)
    .slice(0, 10);

  test.each(noonCases)('for $date rests on nakshatra $nakshatra.index', ({ date, nakshatra }) => {
    expect(composeForTaurus('day', date).factors).toContainEqual({
      kind: 'nakshatra',
      body: 'moon',
      nakshatra: nakshatra.index,
    });
  });

  // In panchanga.json these dates end tithis 29 (new Moon), 7, 14 (full Moon) and 22.
  test.each([
    ['2005-12-01', 'new'],
    ['2000-05-11', 'waxing'],
    ['2016-08-18', 'full'],
    ['2012-03-15', 'waning'],
  ])('for %s calls the Moon %s', (date, phase) => {
    expect(composeForTaurus('day', date).factors).toContainEqual({
      kind: 'phase',
      body: 'moon',
      phase,
    });
  });

  const moonIngresses = events.ingresses.filter(({ body }) => body === 'moon').slice(0, 12);

  test.each(moonIngresses)('counts the Moon’s house at noon on the day of $utc', (ingress) => {
    const [date, time] = ingress.utc.split('T');
    const sign = time < '12:00' ? ingress.to : ingress.from;

    expect(composeForTaurus('day', date).factors[0]).toEqual({
      kind: 'placement',
      body: 'moon',
      sign,
      house: ((sign - TAURUS + 12) % 12) + 1,
    });
  });
});

test.each([
  ['+05:30', 19_800, undefined],
  ['+11:00', 39_600, RAMAN],
  ['-08:00', -28_800, undefined],
])(
  'at UTC%s the day’s star is that of local noon all year',
  (offset, utcOffsetSeconds, options) => {
    const dates = Array.from({ length: 365 }, (_, index) => addCalendarDays('2027-01-01', index));
    const getNoonNakshatra = (date) =>
      computeBodyPositions(new Date(`${date}T12:00${offset}`), options).find(
        ({ body }) => body === 'moon',
      ).nakshatra;

    const readings = dates.map((date) =>
      composeForTaurus('day', date, { utcOffsetSeconds, options }),
    );

    expect(readings.map(({ factors }) => factors[1].nakshatra)).toEqual(
      dates.map(getNoonNakshatra),
    );
  },
);

describe('a weekly reading', () => {
  // In events.json Mercury enters Aquarius on Wednesday 27 January 2027 at 22:04 UTC.
  test.each([
    [0, 'Wednesday'],
    [19_800, 'Thursday'],
  ])('at offset %i opens with the leading planet’s entry on %s', (utcOffsetSeconds, weekday) => {
    const request = { sign: AQUARIUS, period: 'week', date: '2027-01-25', utcOffsetSeconds };

    expect(composeReading(request, content).text).toMatch(
      new RegExp(`^On ${weekday}, Mercury enters your sign`),
    );
  });

  test('opens with the leading planet’s departure on Sunday 23 May 2027', () => {
    expect(composeForTaurus('week', '2027-05-17').text).toMatch(
      /^Mercury is in your sign until Sunday/,
    );
  });

  test.each(events.ingresses.filter(({ body }) => body !== 'moon'))(
    'gives $body no week-long placement around its ingress of $utc',
    ({ body, utc }) => {
      expect(composeForTaurus('week', utc.slice(0, 10)).factors).not.toContainEqual(
        expect.objectContaining({ kind: 'placement', body }),
      );
    },
  );

  test('names the house and weekday of Mercury’s station in Aquarius on 9 February 2027', () => {
    expect(composeForTaurus('week', '2027-02-08').text).toMatch(
      /Mercury[^.]*your tenth house[^.]*Tuesday|Tuesday[^.]*Mercury[^.]*your tenth house/,
    );
  });

  test('prefers Saturn’s ingress of 2 June 2027 to that of Venus on the next day', () => {
    expect(composeForTaurus('week', '2027-06-02').factors).toContainEqual(
      expect.objectContaining({ kind: 'ingress', body: 'saturn', house: 12 }),
    );
  });

  test('rests on three placements in the eventless week of 1 February 2027', () => {
    const { factors } = composeForTaurus('week', '2027-02-01');

    expect(factors.map(({ kind }) => kind)).toEqual(['placement', 'placement', 'placement']);
  });
});

describe('a monthly reading', () => {
  test.each([
    ['lahiri', '2027-01-01', '25th'],
    ['raman', '2027-02-01', '5th'],
  ])('dates Jupiter’s return to Cancer by the %s ayanamsa', (ayanamsa, date, expectedDay) => {
    const { text } = composeForTaurus('month', date, {
      ...INDIA,
      options: { ayanamsa, node: 'mean' },
    });

    expect(text).toContain(`Jupiter returns to your third house on the ${expectedDay}`);
  });

  test('dates an event by the offset that the clock has at that event', () => {
    // The Sun enters Pisces on 15 March 2027 at 01:30 UTC: the 14th at UTC−2, the 15th at UTC−1.
    const getClock = (time) => createFixedOffsetClock(time < '2027-03-10' ? -7200 : -3600);
    const clock = {
      convertToInstant: (local) => getClock(local).convertToInstant(local),
      convertToLocal: (instant) => getClock(instant.toISOString()).convertToLocal(instant),
    };

    expect(composeForTaurus('month', '2027-03-01', { clock }).passages[0].text).toContain(
      'the 15th',
    );
  });

  test.each(events.ingresses.filter(({ body }) => body === 'sun'))(
    'dates the Sun’s ingress of $utc',
    ({ utc }) => {
      const [firstParagraph] = composeForTaurus('month', utc.slice(0, 10)).text.split('\n');

      expect(firstParagraph).toContain(`the ${new Date(utc).getUTCDate()}th`);
    },
  );

  test.each([
    ['2027-01', ['mars retrograde 4', 'jupiter reentry 3', 'saturn placement 11']],
    ['2027-04', ['jupiter direct 3', 'jupiter placement 3', 'saturn placement 11']],
    ['2027-05', ['jupiter placement 3', 'saturn placement 11', 'rahu placement 9']],
    ['2027-06', ['saturn ingress 12', 'mercury retrograde 2', 'jupiter ingress 4']],
    ['2027-10', ['mercury retrograde 6', 'saturn reentry 11', 'jupiter placement 4']],
  ])('for %s rests on the Sun and %j', (month, expected) => {
    const { factors } = composeForTaurus('month', `${month}-01`);

    const otherFactors = factors.filter(({ body }) => body !== 'sun');
    expect(otherFactors.map(({ body, kind, house }) => `${body} ${kind} ${house}`)).toEqual(
      expected,
    );
  });
});
