import { addMinutes } from 'date-fns/addMinutes';

import {
  castChartWindow,
  listPossibleValues,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import {
  findSubject,
  getSubjectId,
  resolveHouseSubjects,
  resolveLeadingSubjects,
  resolveMahadashaSubjects,
  resolveSignSubjects,
} from '@/lib/domain/readings/interpretations';

/** Delhi, 1990-06-15 06:30 IST: Gemini rising, the Moon in Shatabhisha, the Sun late in Taurus. */
function castDelhiWindow({ toleranceMinutes = 0, hasBirthTime = true } = {}) {
  const instant = new Date('1990-06-15T01:00Z');
  return castChartWindow({
    instant,
    from: addMinutes(instant, -toleranceMinutes),
    to: addMinutes(instant, toleranceMinutes),
    latitude: 28.61,
    longitude: 77.21,
    hasBirthTime,
  });
}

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

test('findSubject resolves a stored id', () => {
  expect(findSubject('mars-in-house-7')).toEqual({ kind: 'house', point: 'mars', house: 7 });
});

test.each(['mars-in-house-13', 'mars-in-rohini', 'constructor'])('findSubject rejects %s', (id) => {
  expect(findSubject(id)).toBeUndefined();
});
