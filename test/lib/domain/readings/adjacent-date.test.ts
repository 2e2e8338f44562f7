import { getAdjacentDate } from '@/lib/domain/readings/period-span';

test.each([
  ['next', 'day', '2024-02-28', '2024-02-29'],
  ['previous', 'day', '2024-01-01', '2023-12-31'],
  ['next', 'week', '2024-04-24', '2024-04-29'],
  ['previous', 'week', '2024-04-24', '2024-04-21'],
  ['next', 'month', '2024-01-31', '2024-02-01'],
  ['previous', 'month', '2024-03-31', '2024-02-29'],
  ['previous', 'week', '1800-01-02', null],
  ['next', 'month', '2100-12-01', null],
])('the %s %s from %s is at %s', (direction, period, date, expectedDate) => {
  expect(getAdjacentDate({ period, date }, direction)).toBe(expectedDate);
});
