import { addDays } from 'date-fns/addDays';

import { findSyzygies } from '@/lib/domain/calendar';
import panchanga from '@/test/fixtures/reference/panchanga.json';

const TOLERANCE_SECONDS = 60;
const PHASES_BY_TITHI = { 14: 'full', 29: 'new' };

test.each(panchanga.cases.filter(({ tithi }) => tithi.index in PHASES_BY_TITHI))(
  'the syzygy is at the end of tithi $tithi.index, $tithi.end',
  ({ tithi }) => {
    const expectedInstant = new Date(tithi.end);

    const [syzygy] = findSyzygies(addDays(expectedInstant, -10), addDays(expectedInstant, 10));

    expect(syzygy.phase).toBe(PHASES_BY_TITHI[tithi.index]);
    expect(Math.abs(syzygy.instant - expectedInstant) / 1000).toBeLessThan(TOLERANCE_SECONDS);
  },
);

test('August 2023, a month with a blue Moon, has three syzygies', () => {
  const syzygies = findSyzygies(new Date('2023-08-01'), new Date('2023-09-01'));

  expect(syzygies.map(({ phase }) => phase)).toEqual(['full', 'new', 'full']);
});
