import * as v from 'valibot';

import {
  createPersonalContext,
  findFactorById,
  findMoonFactor,
  findSlowStays,
  listPersonalFactors,
} from '@/lib/domain/readings/personal';
import { buildFactorPath } from '@/lib/features/for-you/factor-path';
import { passageParamsSchema } from '@/lib/features/for-you/passage-params';
import { computePersonalContext } from '@/test/support/personal-context';
import { TORONTO_BIRTH } from '@/test/support/toronto-birth';

function resolvePath(path, chartWindow) {
  const { pathname, searchParams } = new URL(path, 'https://example.test');
  const id = pathname.split('/').pop();
  const { date = new Date('2040-01-01') } = v.parse(passageParamsSchema, {
    id,
    ...Object.fromEntries(searchParams),
  });
  const stays = findSlowStays({ from: date, to: date }, chartWindow.options);
  return findFactorById(createPersonalContext(chartWindow, stays), id, date);
}

test.each([
  ['2027-08-01', TORONTO_BIRTH],
  ['2027-01-09', {}],
  ['1800-01-03', { birthDate: '1800-01-02' }],
])('the path of every factor on %s reopens that factor', async (today, birth) => {
  const { context, noon, profileChart } = await computePersonalContext(birth, today);
  const { chartWindow } = profileChart;
  const factors = [...listPersonalFactors(chartWindow, noon), findMoonFactor(context, noon)];
  const paths = factors.map((factor) => buildFactorPath(factor, 'id'));

  const reopenedPaths = paths.map((path) => buildFactorPath(resolvePath(path, chartWindow), 'id'));

  expect(reopenedPaths).toEqual(paths);
});

test.each(['2027-02-30', '1500-01-01', '9999-01-01', 'soon'])('the date %s is refused', (date) => {
  expect(v.is(passageParamsSchema, { id: 'saturn-return', profile: 'id', date })).toBe(false);
});
