import { getLifetime } from '@/lib/domain/astrology';
import { listChangeDates } from '@/lib/features/life-timeline/change-dates';
import { joinStays } from '@/lib/features/life-timeline/cycle-tracks';
import { selectNearbyEvents } from '@/lib/features/life-timeline/nearby-events';
import { getDecade, getTappedDate } from '@/lib/features/life-timeline/timeline-scale';

const lifetime = getLifetime('1995-07-01');
const createSpan = (from, to) => ({ from: new Date(from), to: new Date(to) });

describe('a tap', () => {
  const decade = getDecade(lifetime.from, lifetime);

  test('selects the date under it', () => {
    expect(getTappedDate(0.76, decade, lifetime, [])).toMatch(/^1997-08/);
  });

  test('before birth selects the birth date', () => {
    expect(getTappedDate(0.1, decade, lifetime, [])).toBe('1995-07-01');
  });

  test('near an event selects the event’s date', () => {
    expect(getTappedDate(0.76, decade, lifetime, [new Date(1997, 5, 20, 12)])).toBe('1997-06-20');
  });
});

test('after the lifetime, the decade is its last one', () => {
  expect(getDecade(new Date(2027, 0), getLifetime('1805-01-01')).from).toEqual(new Date(1900, 0));
});

test('a change after noon is reached on the next date', () => {
  const periods = [{ from: new Date(2000, 0, 1, 9) }, { from: new Date(2001, 0, 1, 15) }];

  expect(listChangeDates({ periods, cycles: [] }, [], lifetime)).toEqual([
    '2000-01-01',
    '2001-01-02',
  ]);
});

test('stays are joined across a pause, but not across a cycle', () => {
  const stays = [
    createSpan('2027-06', '2027-10'),
    createSpan('2028-02', '2029-08'),
    createSpan('2057', '2059'),
  ];

  expect(joinStays(stays)).toEqual([createSpan('2027-06', '2029-08'), createSpan('2057', '2059')]);
});

test('the events within a year are listed nearest first', () => {
  const events = ['2018-01-01', '2019-09-01', '2020-02-01'].map((date) => ({ date }));

  expect(selectNearbyEvents(events, '2020-01-01')).toEqual([events[2], events[1]]);
});
