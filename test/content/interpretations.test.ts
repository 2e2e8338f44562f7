import * as interpretations from '@/content/en/interpretations';
import notesByBody from '@/content/en/interpretations/transit-notes.json';
import { BODIES } from '@/lib/domain/astrology';
import { getSubjectId, listAllSubjects } from '@/lib/domain/readings/interpretations';
import { getPassage } from '@/lib/features/interpretations/passages';

import { splitWords } from './support/near-copies';

const PASSAGE_COUNT = 12 + 27 + 108 + 108 + 9;
const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const passages = listAllSubjects().map((subject) => ({
  id: getSubjectId(subject),
  ...getPassage(subject, interpretations),
}));
const transitNotes = BODIES.flatMap((body) => HOUSES.map((house) => notesByBody[body][house]));

function findPassageIds(predicate) {
  return passages.filter(predicate).map(({ id }) => id);
}

test.each(['id', 'headline', 'text', 'question'])('every subject has its own %s', (field) => {
  const values = passages.map((passage) => passage[field]).filter(Boolean);

  expect(new Set(values).size).toBe(PASSAGE_COUNT);
});

test('every passage has 50 to 90 words', () => {
  const isOutOfRange = ({ text, question }) => {
    const wordCount = splitWords(`${text} ${question}`).length;
    return wordCount < 50 || wordCount > 90;
  };

  expect(findPassageIds(isOutOfRange)).toEqual([]);
});

test('every passage ends in a question of one sentence', () => {
  const lacksQuestion = (passage) => !/^[A-Z][^.?]+\?$/.test(passage.question);

  expect(findPassageIds(lacksQuestion)).toEqual([]);
});

// prettier-ignore
test.each([
  ['exalt', ['aries', 'taurus', 'capricorn', 'virgo', 'cancer', 'pisces', 'libra']],
  ['debilitat', ['libra', 'scorpio', 'cancer', 'pisces', 'capricorn', 'virgo', 'aries']],
  ['directional strength', ['house-10', 'house-4', 'house-10', 'house-1', 'house-1', 'house-4', 'house-7']],
])('"%s" appears in exactly the seven classical placements', (stem, positions) => {
  const planets = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'];
  const expectedIds = planets.map((planet, index) => `${planet}-in-${positions[index]}`);

  expect(findPassageIds(({ text }) => text.includes(stem))).toEqual(expectedIds);
});

test('every body has its own transit note for every house', () => {
  expect(new Set(transitNotes.filter(Boolean)).size).toBe(108);
});

test('every transit note is one sentence of at most 90 characters', () => {
  expect(transitNotes.filter((note) => !/^[A-Z][^.]{20,88}\.$/.test(note))).toEqual([]);
});
