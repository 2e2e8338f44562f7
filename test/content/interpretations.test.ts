import { BODIES, SIGN_IDS } from '@/lib/domain/astrology';
import { getSubjectId, listAllSubjects } from '@/lib/domain/readings/interpretations';
import { countMatchingBirths, TRAITS } from '@/lib/domain/readings/portrait';
import { getPassage } from '@/lib/features/interpretations/passages';

import { LANGUAGE_RULES } from './support/language-rules';
import { splitWords } from './support/near-copies';

// Ascendants, nakshatras, signs, houses, mahadashas, rulers and overrides for houses from the Moon.
const PASSAGE_COUNT = 12 + 27 + 108 + 108 + 9 + 144 + 9;
const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

describe.each(LANGUAGE_RULES)('in $language', ({ language, lengthRatio, ...rules }) => {
  const interpretations = jest.requireActual(`@/content/${language}/interpretations`);
  const notesByBody = jest.requireActual(
    `@/content/${language}/interpretations/transit-notes.json`,
  );
  const passages = listAllSubjects().map((subject) => ({
    id: getSubjectId(subject),
    ...getPassage(subject, interpretations),
  }));
  const transitNotes = BODIES.flatMap((body) => HOUSES.map((house) => notesByBody[body][house]));

  function findPassageIds(predicate) {
    return passages.filter(predicate).map(({ id }) => id);
  }

  test('every subject has its own id', () => {
    expect(new Set(passages.map(({ id }) => id)).size).toBe(passages.length);
  });

  test.each(['headline', 'text', 'question'])('every passage has its own %s', (field) => {
    const values = passages.map((passage) => passage[field]).filter(Boolean);

    expect(new Set(values).size).toBe(PASSAGE_COUNT);
  });

  test('every passage has 50 to 90 words', () => {
    const isOutOfRange = ({ text, question }) => {
      const wordCount = splitWords(`${text} ${question}`).length;
      return wordCount < 50 || wordCount > 90 * lengthRatio;
    };

    expect(findPassageIds(isOutOfRange)).toEqual([]);
  });

  test('every passage ends in a question of one sentence', () => {
    const lacksQuestion = (passage) => !rules.question.test(passage.question);

    expect(findPassageIds(lacksQuestion)).toEqual([]);
  });

  test.each([
    ['exalted', ['aries', 'taurus', 'capricorn', 'virgo', 'cancer', 'pisces', 'libra']],
    ['debilitated', ['libra', 'scorpio', 'cancer', 'pisces', 'capricorn', 'virgo', 'aries']],
    [
      'directional',
      ['house-10', 'house-4', 'house-10', 'house-1', 'house-1', 'house-4', 'house-7'],
    ],
  ])('"%s" appears in exactly the seven classical placements', (term, positions) => {
    const planets = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'];
    const expectedIds = planets.map((planet, index) => `${planet}-in-${positions[index]}`);

    expect(findPassageIds(({ text }) => rules.terms[term].test(text)).sort()).toEqual(
      expectedIds.sort(),
    );
  });

  test('no passage attributes its reading, which each screen does once', () => {
    expect(findPassageIds(({ text }) => rules.attribution.test(text))).toEqual([]);
  });

  test('no passage on a house from the Moon implies a time of birth', () => {
    const impliesBirthTime = ({ id, text }) =>
      id.endsWith('-from-moon') && rules.birthTime.test(text);

    expect(findPassageIds(impliesBirthTime)).toEqual([]);
  });

  test('every trait that occurs in the birth sample has a portrait line', () => {
    const missingLines = BODIES.flatMap((body) =>
      TRAITS.filter((trait) => countMatchingBirths(body, [trait]) > 0)
        .filter((trait) => !interpretations.portraitLines[trait][body])
        .map((trait) => `${body} ${trait}`),
    );

    expect(missingLines).toEqual([]);
  });

  test('every portrait line has at most 90 characters, so that the portrait fits one screen', () => {
    const lines = Object.values(interpretations.portraitLines).flatMap(Object.values);

    expect(lines.filter(({ text }) => text.length > 90 * lengthRatio)).toEqual([]);
  });

  test.each(['moon', 'mars', 'mercury', 'jupiter', 'venus'])(
    '%s has a portrait line of at most 90 characters for every sign',
    (body) => {
      const lines = SIGN_IDS.map((sign) => interpretations.portraitSigns[body][sign]);

      expect(lines.filter((line) => line.length > 90)).toEqual([]);
    },
  );

  test('every body has its own transit note for every house', () => {
    expect(new Set(transitNotes.filter(Boolean)).size).toBe(108);
  });

  test('every transit note is one sentence of at most 90 characters', () => {
    const isValid = (note) =>
      rules.statement.test(note) && note.length > 20 && note.length <= 90 * lengthRatio;

    expect(transitNotes.filter((note) => !isValid(note))).toEqual([]);
  });
});
