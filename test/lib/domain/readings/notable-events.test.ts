import { listNotableEvents } from '@/lib/domain/readings';
import { computeDailyMoon } from '@/lib/domain/readings/lunar-phase';
import { createFixedOffsetClock } from '@/lib/domain/time/local-clock';

const TAURUS = 1;
const INDIA_OFFSET_SECONDS = 19_800;

const listForTaurus = (period, date, utcOffsetSeconds = 0) =>
  listNotableEvents({ sign: TAURUS, period, date, utcOffsetSeconds });

test('June 2027 has two slow ingresses and two syzygies, in time order', () => {
  expect(listForTaurus('month', '2027-06-01')).toMatchObject([
    { kind: 'ingress', body: 'saturn', house: 12 },
    { kind: 'syzygy', phase: 'new', house: 1 },
    { kind: 'syzygy', phase: 'full', house: 8 },
    { kind: 'ingress', body: 'jupiter', house: 4 },
  ]);
});

test('an eclipse replaces its new or full Moon', () => {
  expect(listForTaurus('month', '2027-02-01')).toMatchObject([
    { eclipse: { kind: 'solar', type: 'annular' } },
    { eclipse: { kind: 'lunar', type: 'penumbral' } },
  ]);
});

// In eclipses.json the lunar eclipse peaks on 20 February 2027 at 23:12 UTC.
describe.each([
  ['2027-02-20', 0, 1, 'full'],
  ['2027-02-21', 0, 0, 'waningGibbous'],
  ['2027-02-20', INDIA_OFFSET_SECONDS, 0, 'waxingGibbous'],
  ['2027-02-21', INDIA_OFFSET_SECONDS, 1, 'full'],
])('%s at offset %i', (date, offsetSeconds, eventCount, shape) => {
  test(`has ${eventCount} events`, () => {
    expect(listForTaurus('day', date, offsetSeconds)).toHaveLength(eventCount);
  });

  test(`has the Moon shape ${shape}`, () => {
    expect(computeDailyMoon(date, createFixedOffsetClock(offsetSeconds)).shape).toBe(shape);
  });
});
