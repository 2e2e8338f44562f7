import { mergeTowns } from '@/server/places/gazetteer/merge-towns';
import { selectUniqueLabels } from '@/server/places/gazetteer/town-labels';

function buildTown(name, overrides = {}) {
  return {
    name,
    normalizedName: name.toLowerCase(),
    searchNames: new Set([name.toLowerCase()]),
    latitude: 28,
    longitude: 77,
    countryCode: 'IN',
    stateCode: '10',
    districtCode: '',
    population: 1000,
    ...overrides,
  };
}

test('a renamed town takes its new name, and keeps its old one and its population', () => {
  const towns = mergeTowns([buildTown('Gurgaon', { population: 5000 })], [buildTown('Gurugram')]);
  expect(towns).toMatchObject([
    { name: 'Gurugram', population: 5000, searchNames: new Set(['gurgaon', 'gurugram']) },
  ]);
});

test.each([
  [28.05, 1],
  [28.2, 2],
])('namesakes at latitudes 28 and %d make %i town(s)', (latitude, expectedCount) => {
  expect(mergeTowns([buildTown('Rampur')], [buildTown('Rampur', { latitude })])).toHaveLength(
    expectedCount,
  );
});

test('a label grows only as far as is needed to be unique', () => {
  const candidates = [
    { short: 'Agra', withDistrict: 'Agra, West', withCoordinates: 'Agra, West (1, 1)' },
    { short: 'Rampur', withDistrict: 'Rampur, North', withCoordinates: 'Rampur, North (2, 2)' },
    { short: 'Rampur', withDistrict: 'Rampur, North', withCoordinates: 'Rampur, North (3, 3)' },
  ];
  expect(selectUniqueLabels(candidates)).toEqual(['Agra', 'Rampur, North', 'Rampur, North (3, 3)']);
});
