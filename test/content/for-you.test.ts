import { BODIES, SADE_SATI_PHASES } from '@/lib/domain/astrology';

import { LANGUAGE_RULES } from './support/language-rules';
import { splitWords } from './support/near-copies';

const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
describe.each(LANGUAGE_RULES)('in $language', ({ language, lengthRatio, ...rules }) => {
  const { cycles, eclipses, houses, periods } = jest.requireActual(`@/content/${language}/for-you`);
  const transitNotes = jest.requireActual(
    `@/content/${language}/interpretations/transit-notes.json`,
  );
  const HOUSE_TABLES = [houses.saturn, houses.jupiter, houses.rahu, houses.moon, eclipses];

  const passages = [
    ...BODIES.flatMap((mahadasha) => BODIES.map((antardasha) => periods[mahadasha][antardasha])),
    ...HOUSE_TABLES.flatMap((table) => HOUSES.map((house) => table[house])),
    ...SADE_SATI_PHASES.map((phase) => cycles.sadeSati[phase]),
    ...cycles.saturnReturns,
    cycles.returns.jupiter,
    cycles.returns.rahu,
    cycles.reversal,
  ];

  test.each(['headline', 'text', 'question'])('every factor has its own %s', (field) => {
    expect(new Set(passages.map((passage) => passage[field])).size).toBe(81 + 60 + 9);
  });

  test('every passage has 40 to 90 words', () => {
    const isOutOfRange = ({ text, question }) => {
      const wordCount = splitWords(`${text} ${question}`).length;
      return wordCount < 40 || wordCount > 90 * lengthRatio;
    };

    expect(passages.filter(isOutOfRange)).toEqual([]);
  });

  test('every headline has at most 36 characters', () => {
    expect(passages.filter(({ headline }) => headline.length > 36 * lengthRatio)).toEqual([]);
  });

  test('every passage ends in a question of one sentence', () => {
    expect(passages.filter(({ question }) => !rules.question.test(question))).toEqual([]);
  });

  test.each([
    ['passages', passages],
    ['transit notes', transitNotes],
  ])('the %s speak without attribution', (_name, content) => {
    expect(JSON.stringify(content)).not.toMatch(rules.attribution);
  });
});
