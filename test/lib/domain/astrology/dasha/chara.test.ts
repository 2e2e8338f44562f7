import { resolveDashas, SIGN_IDS, sumDashaYears } from '@/lib/domain/astrology';
import { CHARA } from '@/lib/domain/astrology/dasha/chara';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow } from '@/test/support/window-sampling';
import { buildPrintedWindow } from '@/test/support/printed-charts';

const DELHI = { lat: 28.61, lon: 77.21 };

function listPeriods({ ascendantSign, longitudes }) {
  const { value } = CHARA.resolveSequence(buildPrintedWindow(ascendantSign * 30, longitudes));
  return value.map(({ lord, years }, index) => [
    SIGN_IDS.indexOf(lord),
    sumDashaYears(value.slice(0, index)),
    years,
  ]);
}

test.each(examples.chara)('the periods are those of $source', (example) => {
  expect(listPeriods(example)).toEqual(expect.arrayContaining(example.expected.periods));
});

test('the sub-periods start as in the published example, and end with their own sign', () => {
  const { of, firstSigns } = examples.chara[1].expected.subPeriods;
  const signs = CHARA.listSubPeriodShares(SIGN_IDS[of]).map(({ lord }) => SIGN_IDS.indexOf(lord));
  expect([signs[0], signs[1], signs[11]]).toEqual([...firstSigns, of]);
});

test('the second round repeats the first', () => {
  expect(listPeriods(examples.chara[3]).slice(12, 14)).toEqual([
    [8, 74, 5],
    [7, 79, 1],
  ]);
});

// In windows.json the ascendant enters Leo at 22:32 UTC, and the Moon Uttara Phalguni at 23:24.
test.each([
  ['ascendant', '2023-09-14T22:32Z'],
  ['nakshatra', '2023-09-14T23:24Z'],
])('an uncertain %s hides the periods', (_element, utc) => {
  expect(resolveDashas(castWindow({ ...DELHI, utc }, 10), CHARA)).toBeNull();
});

test('an approximate time that changes neither keeps the periods', () => {
  const chartWindow = castWindow({ ...DELHI, utc: '2023-09-14T23:00Z' }, 10);
  expect(resolveDashas(chartWindow, CHARA).sequence[0].lord).toBe('leo');
});
