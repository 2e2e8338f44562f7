import { addMinutes } from 'date-fns/addMinutes';

import { castChartWindow, listPossibleValues, resolveDashas } from '@/lib/astrology';
import {
  findSubject,
  getSubjectId,
  listMahadashaSubjects,
  resolveHouseSubjects,
  resolveLeadingSubjects,
  resolveSignSubjects,
} from '@/lib/readings/interpretations';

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
  const subjects = listMahadashaSubjects(resolveDashas(castDelhiWindow()), new Date('1991-01-01'));

  expect(subjects.map(getSubjectId)).toEqual(['rahu-mahadasha']);
});

test('both mahadashas are candidates while the date of their change is uncertain', () => {
  const dashas = resolveDashas(castDelhiWindow({ toleranceMinutes: 60 }));

  const subjects = listMahadashaSubjects(dashas, dashas[0].end.earliest);

  expect(subjects.map(getSubjectId)).toEqual(['rahu-mahadasha', 'jupiter-mahadasha']);
});

test('hidden dashas give no mahadasha subject', () => {
  expect(listMahadashaSubjects(null, new Date('1991-01-01'))).toEqual([]);
});

test('findSubject resolves a stored id', () => {
  expect(findSubject('mars-in-house-7')).toEqual({ kind: 'house', point: 'mars', house: 7 });
});

test.each(['mars-in-house-13', 'mars-in-rohini', 'constructor'])('findSubject rejects %s', (id) => {
  expect(findSubject(id)).toBeUndefined();
});
