import { addHours } from 'date-fns/addHours';
import * as fc from 'fast-check';

import {
  BODIES,
  computeBodyPositions,
  findIngresses,
  findSignStay,
  findSkyEvents,
} from '@/lib/domain/astrology';
import reference from '@/test/fixtures/reference/events.json';
import { getCrossingToleranceSeconds, getSecondsError } from '@/test/support/tolerances';

const FROM = new Date('2027-01-01');
const TO = new Date('2028-01-01');
const STATION_TOLERANCE_SECONDS = 600;

function expectIngresses(actual, expected) {
  expect(actual).toMatchObject(expected.map(({ body, from, to }) => ({ body, from, to })));
  expected.forEach(({ body, utc, speed }, index) => {
    expect(getSecondsError(actual[index].instant, utc)).toBeLessThan(
      getCrossingToleranceSeconds(body, speed),
    );
  });
}

describe('findSkyEvents for 2027', () => {
  const events = findSkyEvents(FROM, TO);
  const filterEvents = (body, kind) =>
    events.filter((event) => event.body === body && event.kind === kind);

  test.each(BODIES)('finds the ingresses of %s and no other', (body) => {
    expectIngresses(
      filterEvents(body, 'ingress'),
      reference.ingresses.filter((ingress) => ingress.body === body),
    );
  });

  test.each(BODIES)('finds the stations of %s and no other', (body) => {
    const actual = filterEvents(body, 'station');
    const expected = reference.stations.filter((station) => station.body === body);
    expect(actual).toMatchObject(
      expected.map(({ turns, lon }) => ({ turns, longitude: expect.closeTo(lon, 2) })),
    );
    expected.forEach(({ utc }, index) => {
      expect(getSecondsError(actual[index].instant, utc)).toBeLessThan(STATION_TOLERANCE_SECONDS);
    });
  });

  test('is in time order', () => {
    const timestamps = events.map((event) => event.instant.getTime());
    expect(timestamps).toEqual([...timestamps].sort((left, right) => left - right));
  });

  test('can be limited to some bodies', () => {
    expect(findSkyEvents(FROM, TO, { bodies: ['mars'] })).toEqual(
      events.filter(({ body }) => body === 'mars'),
    );
  });
});

describe('findIngresses', () => {
  test('finds every ingress of Saturn from 1950 to 2060', () => {
    expectIngresses(
      findIngresses('saturn', new Date('1950-01-01'), new Date('2061-01-01')),
      reference.saturnIngresses,
    );
  });

  test.each(['mercury', 'venus', 'mars', 'jupiter'])(
    'loses no ingress of %s by skipping stations',
    (body) => {
      const from = new Date('1980-01-01');
      const expected = findSkyEvents(from, TO, { bodies: [body] }).filter(
        ({ kind }) => kind === 'ingress',
      );
      expect(findIngresses(body, from, TO).map(({ to }) => to)).toEqual(
        expected.map(({ to }) => to),
      );
    },
  );
});

describe('findSignStay', () => {
  test('returns the two reference ingresses around an instant, retrograde re-entries included', () => {
    const ingresses = reference.saturnIngresses;
    for (let index = 1; index < ingresses.length; index++) {
      const { entry, exit } = findSignStay('saturn', addHours(ingresses[index].utc, -24));
      expectIngresses([entry, exit], ingresses.slice(index - 1, index + 1));
    }
  });

  test('agrees with the position of any body on any date', () => {
    const instants = fc.noBias(
      fc.date({ min: new Date('1800-01-01'), max: new Date('2101-01-01'), noInvalidDate: true }),
    );
    fc.assert(
      fc.property(instants, (instant) => {
        expect(BODIES.map((body) => findSignStay(body, instant).sign)).toEqual(
          computeBodyPositions(instant).map(({ sign }) => sign),
        );
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  test('follows the true node when asked to', () => {
    const options = { ayanamsa: 'lahiri', node: 'true' };
    const { exit } = findSignStay('rahu', FROM, options);
    const signs = [-1, 1].map(
      (hours) =>
        computeBodyPositions(addHours(exit.instant, hours), options)[BODIES.indexOf('rahu')].sign,
    );
    expect(signs).toEqual([exit.from, exit.to]);
  });
});

test('the true node’s ingresses account for its sign on every third day of 20 years', () => {
  const options = { ayanamsa: 'lahiri', node: 'true' };
  const instants = Array.from({ length: 2435 }, (_, index) => addHours(FROM, 72 * index));

  const ingresses = findIngresses('rahu', FROM, instants.at(-1), options);

  const getSign = (instant) =>
    ingresses.findLast((ingress) => ingress.instant <= instant)?.to ?? ingresses[0].from;
  expect(instants.map(getSign)).toEqual(
    instants.map((instant) => computeBodyPositions(instant, options)[BODIES.indexOf('rahu')].sign),
  );
});
