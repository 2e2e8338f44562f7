import { listPersonalFactors, selectLeadingFactors } from '@/lib/domain/readings/personal';
import { castTorontoWindow } from '@/test/support/chart-windows';

function listLeadingFactors(windowOptions) {
  // Rahu is in Capricorn, opposite its sign at this birth.
  const instant = new Date('2027-01-09T12:00Z');
  const factors = listPersonalFactors(castTorontoWindow(windowOptions), instant);
  return selectLeadingFactors(factors).map(({ kind, body }) => `${kind} ${body}`);
}

test('the period and a cycle lead the other slow bodies’ transits', () => {
  expect(listLeadingFactors({})).toEqual([
    'period venus',
    'reversal rahu',
    'transit saturn',
    'transit jupiter',
  ]);
});

test('without a period, the fourth factor does not repeat the cycle’s stay', () => {
  expect(listLeadingFactors({ toleranceMinutes: 720, hasBirthTime: false })).toEqual([
    'reversal rahu',
    'transit saturn',
    'transit jupiter',
  ]);
});
