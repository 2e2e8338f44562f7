import { listPossibleValues, resolveDashas, VIMSHOTTARI } from '@/lib/domain/astrology';
import {
  findSubject,
  getPlacementTheme,
  getSubjectId,
  resolveHouseSubjects,
  resolveLeadingSubjects,
  resolveMahadashaSubjects,
  resolveSignSubjects,
} from '@/lib/domain/readings/interpretations';
import { castDelhiWindow } from '@/test/support/chart-windows';

function listCandidateIds(placement) {
  return listPossibleValues(placement).map(getSubjectId);
}

function listMahadashaIds(chartWindow, date) {
  return resolveMahadashaSubjects(
    chartWindow,
    resolveDashas(chartWindow, VIMSHOTTARI),
    new Date(date),
  ).flatMap(listCandidateIds);
}

test('the ascendant, Moon and Sun lead, in that order', () => {
  expect(resolveLeadingSubjects(castDelhiWindow()).flatMap(listCandidateIds)).toEqual([
    'ascendant-in-gemini',
    'moon-in-aquarius',
    'moon-in-shatabhisha',
    'sun-in-taurus',
  ]);
});

test('the sign subjects cover the other seven bodies', () => {
  const points = resolveSignSubjects(castDelhiWindow()).map(({ value }) => value.point);

  expect(points).toEqual(['mars', 'mercury', 'jupiter', 'venus', 'saturn', 'rahu', 'ketu']);
});

test('houses count from the ascendant', () => {
  const ids = resolveHouseSubjects(castDelhiWindow()).flatMap(listCandidateIds);

  expect(ids.slice(0, 2)).toEqual(['sun-in-house-12', 'moon-in-house-9']);
});

test('an uncertain ascendant gives a body one house candidate for each rising sign', () => {
  const [, moonHouse] = resolveHouseSubjects(castDelhiWindow({ toleranceMinutes: 120 }));

  // Aquarius counted from Taurus, Gemini and Cancer.
  expect(listCandidateIds(moonHouse)).toEqual([
    'moon-in-house-10',
    'moon-in-house-9',
    'moon-in-house-8',
  ]);
});

test('an unknown time has no ascendant subject', () => {
  const leadingSubjects = resolveLeadingSubjects(castDelhiWindow({ hasBirthTime: false }));

  expect(leadingSubjects.map(({ value }) => value.point)).toEqual(['moon', 'moon', 'sun']);
});

test('an unknown time has no house subjects', () => {
  expect(resolveHouseSubjects(castDelhiWindow({ hasBirthTime: false }))).toEqual([]);
});

test('the mahadasha just after birth is that of the nakshatra lord', () => {
  expect(listMahadashaIds(castDelhiWindow(), '1991-01-01')).toEqual(['rahu-mahadasha']);
});

test('both mahadashas are candidates while the date of their change is uncertain', () => {
  // A third of Rahu's 18 years remains at birth, and a later birth ends them sooner.
  const ids = listMahadashaIds(castDelhiWindow({ toleranceMinutes: 60 }), '1996-06-15');

  expect(ids).toEqual(['rahu-mahadasha', 'jupiter-mahadasha']);
});

test('an unknown time has no mahadasha subject', () => {
  expect(listMahadashaIds(castDelhiWindow({ hasBirthTime: false }), '1991-01-01')).toEqual([]);
});

test('there is no mahadasha subject after the 120-year cycle', () => {
  expect(listMahadashaIds(castDelhiWindow(), '2111-01-01')).toEqual([]);
});

test('a sign takes the theme of its point', () => {
  const themes = resolveLeadingSubjects(castDelhiWindow()).map(getPlacementTheme);

  expect(themes).toEqual(['self', 'feeling', 'feeling', 'self']);
});

test.each([
  ['a certain house takes the theme of the house', 0, 'growth'],
  ['an uncertain house takes the theme of its body', 120, 'feeling'],
])('%s', (_name, toleranceMinutes, expectedTheme) => {
  const [, moonInNinthHouse] = resolveHouseSubjects(castDelhiWindow({ toleranceMinutes }));

  expect(getPlacementTheme(moonInNinthHouse)).toBe(expectedTheme);
});

test('findSubject resolves a ruler counted from the Moon', () => {
  expect(findSubject('mars-ruling-10-in-house-2-from-moon')).toEqual({
    kind: 'ruler',
    point: 'mars',
    ruledHouse: 10,
    house: 2,
    isFromMoon: true,
  });
});

test('findSubject resolves a stored id', () => {
  expect(findSubject('mars-in-house-7')).toEqual({ kind: 'house', point: 'mars', house: 7 });
});

test.each(['mars-in-house-13', 'mars-in-rohini', 'constructor'])('findSubject rejects %s', (id) => {
  expect(findSubject(id)).toBeUndefined();
});
