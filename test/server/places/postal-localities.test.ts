import { matchLocalities } from '@/server/places/gazetteer/match-localities';
import { parsePostalLine } from '@/server/places/gazetteer/postal-localities';

function buildLocality(officeName, { latitude = 27, districtCode = '161' } = {}) {
  const regions = ['Uttar Pradesh', '36', 'Etawah', districtCode, 'NA', ''];
  return parsePostalLine(['IN', '206130', officeName, ...regions, latitude, 79, 4].join('\t'));
}

test.each([
  ['Andheri H.O', 'Andheri'],
  ['Lucknow G.P.O.', 'Lucknow'],
  ['Beawar [Raj] H.O', 'Beawar'],
  ['Ambach(Chikhli)', 'Ambach'],
  ['Civil Hospital', 'Civil Hospital'],
])('the office "%s" is in the locality "%s"', (officeName, expectedName) => {
  expect(buildLocality(officeName).name).toBe(expectedName);
});

describe('a known town', () => {
  const town = buildLocality('Rampur');
  const matchTown = (localities) => matchLocalities([town], localities).get(town);

  test('matches a distant namesake in its district', () => {
    expect(matchTown([buildLocality('Rampur', { latitude: 27.7 })])).toHaveLength(1);
  });

  test('does not match a distant namesake in another district', () => {
    expect(matchTown([buildLocality('Rampur', { latitude: 27.7, districtCode: '1' })])).toEqual([]);
  });

  test('matches only the nearer of two villages of its name', () => {
    const nearer = buildLocality('Rampur', { latitude: 27.2 });
    expect(matchTown([buildLocality('Rampur', { latitude: 27.4 }), nearer])).toEqual([nearer]);
  });

  test('prefers its own spelling to a nearer variant', () => {
    const sameSpelling = buildLocality('Rampur', { latitude: 27.2 });
    expect(matchTown([buildLocality('Rampura'), sameSpelling])).toEqual([sameSpelling]);
  });
});
