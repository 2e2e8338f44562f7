import { parseTimeRange } from '@/lib/domain/input/time-range-input';

test.each([
  ['10-11 pm', '22:30', 30],
  ['10 – 11', '10:30', 30],
  ['11 to 1 pm', '12:00', 60],
  ['between 6:30 and 7 am', '06:45', 15],
  ['4 or 5 PM', '16:30', 30],
  ['1400-1445 hrs', '14:22', 23],
  ['10 pm to midnight', '23:00', 60],
  ['९-१७', '13:00', 240],
  ['रात 10 से 11 बजे के बीच', '22:30', 30],
  ['शाम 4 या 5 बजे', '16:30', 30],
])('parses %j as %s ±%i minutes', (text, time, toleranceMinutes) => {
  expect(parseTimeRange(text)).toEqual({ time, toleranceMinutes, crossesMidnight: false });
});

test('reports a range that crosses midnight', () => {
  expect(parseTimeRange('11 pm - 2 am')).toEqual({
    time: '00:30',
    toleranceMinutes: 90,
    crossesMidnight: true,
  });
});

test.each(['6:30', '6-30', '6-15 pm', '6-00', 'morning'])('%j is not a range', (text) => {
  expect(parseTimeRange(text)).toBeNull();
});
