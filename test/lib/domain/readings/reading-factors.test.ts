import { composeReading } from '@/lib/domain/readings';
import events from '@/test/fixtures/reference/events.json';
import panchanga from '@/test/fixtures/reference/panchanga.json';

const TAURUS = 1;

const composeForTaurus = (period, date) => composeReading({ sign: TAURUS, period, date });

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

describe('a weekly reading', () => {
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
  test.each(events.ingresses.filter(({ body }) => body === 'sun'))(
    'dates the Sun’s ingress of $utc',
    ({ utc }) => {
      const [firstParagraph] = composeForTaurus('month', utc.slice(0, 10)).text.split('\n');

      expect(firstParagraph).toContain(`the ${new Date(utc).getUTCDate()}th`);
    },
  );

  test.each([
    ['2027-01', ['mars retrograde 4', 'jupiter reentry 3', 'saturn placement 11']],
    ['2027-04', ['jupiter placement 3', 'jupiter direct 3', 'saturn placement 11']],
    ['2027-05', ['jupiter placement 3', 'saturn placement 11', 'rahu placement 9']],
    ['2027-06', ['mercury retrograde 2', 'jupiter ingress 4', 'saturn ingress 12']],
    ['2027-10', ['mercury retrograde 6', 'jupiter placement 4', 'saturn reentry 11']],
  ])('for %s rests on the Sun and %j', (month, expected) => {
    const { factors } = composeForTaurus('month', `${month}-01`);

    const otherFactors = factors.filter(({ body }) => body !== 'sun');
    expect(otherFactors.map(({ body, kind, house }) => `${body} ${kind} ${house}`)).toEqual(
      expected,
    );
  });
});
