import { resolveValue, SIGN_IDS } from '@/lib/domain/astrology';
import { getSubjectId } from '@/lib/domain/readings/interpretations';
import { readHouse } from '@/lib/domain/readings/interpretations/house-reading';
import { findPeriodInfluence } from '@/lib/domain/readings/interpretations/period-influence';
import { castDelhiWindow, castTorontoWindow } from '@/test/support/chart-windows';

const ARIES_RISING = { origin: 'ascendant', sign: SIGN_IDS.indexOf('aries') };
const GEMINI_RISING = { origin: 'ascendant', sign: SIGN_IDS.indexOf('gemini') };
const VIRGO_MOON = { origin: 'moon', sign: SIGN_IDS.indexOf('virgo') };

/** Subject ids, each followed by "?" when it is uncertain. */
function listSubjectIds({ subjects }) {
  return subjects.map(({ subject, isCertain }) => getSubjectId(subject) + (isCertain ? '' : '?'));
}

describe('readHouse', () => {
  test('lists the placement of the ruler, then the occupants', () => {
    expect(listSubjectIds(readHouse(castTorontoWindow(), 10, ARIES_RISING))).toEqual([
      'saturn-ruling-10-in-house-1',
      'ketu-in-house-10',
    ]);
  });

  test('marks the subjects of one of several ascendants as uncertain', () => {
    const reading = readHouse(castTorontoWindow({ toleranceMinutes: 120 }), 10, ARIES_RISING);

    expect(listSubjectIds(reading)).toEqual(['saturn-ruling-10-in-house-1?', 'ketu-in-house-10?']);
  });

  test('lists both houses of a ruler that changes sign within the window', () => {
    // The Sun leaves Taurus for Gemini at about 07:23 IST.
    const reading = readHouse(castDelhiWindow({ toleranceMinutes: 60 }), 3, GEMINI_RISING);

    expect(listSubjectIds(reading)).toEqual([
      'sun-ruling-3-in-house-12?',
      'sun-ruling-3-in-house-1?',
    ]);
  });

  test('does not list the Moon as an occupant of the 1st house from the Moon', () => {
    const reading = readHouse(castTorontoWindow({ hasBirthTime: false }), 1, VIRGO_MOON);

    expect(listSubjectIds(reading)).toEqual([
      'mercury-ruling-1-in-house-2-from-moon',
      'sun-in-house-1-from-moon',
    ]);
  });
});

describe('findPeriodInfluence', () => {
  function findCareerInfluence(getLords, options?) {
    const chartWindow = castTorontoWindow(options);
    const readings = [10, 6, 11].map((house) => readHouse(chartWindow, house, ARIES_RISING));
    return findPeriodInfluence(resolveValue(chartWindow, getLords), readings);
  }

  test.each([
    ['central', 'rules the main house', 'saturn'],
    ['central', 'occupies the main house', 'ketu'],
    ['partial', 'rules another house', 'mercury'],
    ['untouched', 'has no link', 'venus'],
  ])('is %s when the antardasha lord %s', (expectedEmphasis, _description, lord) => {
    expect(findCareerInfluence(() => ['rahu', lord]).emphasis).toBe(expectedEmphasis);
  });

  test.each(['saturn', 'venus'])('is only possible for %s with an uncertain ascendant', (lord) => {
    expect(findCareerInfluence(() => ['rahu', lord], { toleranceMinutes: 120 }).emphasis).toBe(
      'possible',
    );
  });

  // The Sun rules the 3rd house from Gemini. Saturn and Rahu stay in Capricorn, the 8th.
  test.each([
    ['possible', 'sun'],
    ['untouched', 'rahu'],
  ])('is %s for %s when only the Sun changes sign', (expectedEmphasis, lord) => {
    const chartWindow = castDelhiWindow({ toleranceMinutes: 60 });
    const runningLords = resolveValue(chartWindow, () => ['saturn', lord]);

    const influence = findPeriodInfluence(runningLords, [readHouse(chartWindow, 3, GEMINI_RISING)]);

    expect(influence.emphasis).toBe(expectedEmphasis);
  });

  test('omits a level whose lord differs across the window', () => {
    const getLords = ({ ascendant }) => [
      'rahu',
      ascendant.sign === ARIES_RISING.sign ? 'venus' : 'sun',
    ];

    expect(findCareerInfluence(getLords, { toleranceMinutes: 120 })).toMatchObject({
      lords: [{ lord: 'rahu' }],
      uncertainLevels: ['antardasha'],
    });
  });

  test('lists the lord of both levels once', () => {
    expect(findCareerInfluence(() => ['rahu', 'rahu']).lords).toEqual([
      { lord: 'rahu', levels: ['mahadasha', 'antardasha'], links: [] },
    ]);
  });

  test('is null after the dasha cycle', () => {
    expect(findCareerInfluence(() => [])).toBeNull();
  });
});
