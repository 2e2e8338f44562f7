import { listPersonalFactors } from '@/lib/domain/readings/personal';
import { getSourceLink } from '@/lib/features/for-you/source-link';
import { computePersonalContext } from '@/test/support/personal-context';

const NOW = new Date('2027-01-09T12:00Z');

async function findSaturnTransit(date) {
  const birth = { birthDate: '2020-06-15' };
  const { context, noon, profileChart } = await computePersonalContext(birth, date);
  return listPersonalFactors(profileChart.chartWindow, noon, context).find(
    ({ kind, body }) => kind === 'transit' && body === 'saturn',
  );
}

test('a running transit links to today in Transits', async () => {
  const factor = await findSaturnTransit('2027-01-09');

  expect(getSourceLink(factor, NOW).href).toBe('/transits?tab=planets&date=2027-01-09');
});

test('a transit after the last date of Transits has no link', async () => {
  const factor = await findSaturnTransit('2110-01-01');

  expect(getSourceLink(factor, NOW)).toBeNull();
});
