import { BODIES, NAKSHATRA_IDS } from '@/lib/domain/astrology';
import { LANGUAGE_RULES } from '@/test/content/support/language-rules';

const HOUSES = Array.from({ length: 12 }, (_, index) => index + 1);
const FAST_BODIES = ['sun', 'mercury', 'venus', 'mars'];
const TRANSITING_BODIES = [...FAST_BODIES, 'jupiter', 'saturn', 'rahu'];

const statement = expect.stringMatching(/^[^{}]+[.।”]$/);
const datedStatement = expect.stringMatching(/^[^{}]*\{\{when\}\}[^{}]+[.।]$/);
const eventStatement = expect.stringMatching(
  /^(?=.*\{\{when\}\})([^{}]|\{\{when\}\}|\{\{house\}\})+[.।]$/,
);
const repeatMatcher = (matcher, count) => Array(count).fill(matcher);

function expectVariants(variants, matcher) {
  expect(variants.length).toBeGreaterThan(0);
  expect(variants).toEqual(repeatMatcher(matcher, variants.length));
}

describe.each(LANGUAGE_RULES)('in $language', ({ language, lengthRatio, secondPerson }) => {
  const {
    backgrounds,
    colors,
    dayClosings,
    dayNakshatras,
    dayOpenings,
    events,
    monthThemes,
    weekThemes,
  } = jest.requireActual(`@/content/${language}/horoscope`);
  const headline = expect.stringMatching(`^[^{}.।]{8,${28 * lengthRatio}}$`);
  const readingTheme = { headline, intention: statement, prompt: expect.stringMatching(/\?$/) };

  // The daily list lengths (8, 5, 2 and 4) are those that docs/horoscopes.md shows to prevent repeats.
  describe.each(HOUSES)('house %i', (house) => {
    test('has eight daily openings', () => {
      expect(dayOpenings[house]).toEqual(repeatMatcher({ text: statement, ...readingTheme }, 8));
    });

    test('has daily closings for every lunar phase', () => {
      expect(dayClosings[house]).toEqual({
        new: repeatMatcher(statement, 2),
        waxing: repeatMatcher(statement, 5),
        full: repeatMatcher(statement, 2),
        waning: repeatMatcher(statement, 5),
      });
    });

    test('has a weekly theme for every fast body', () => {
      const theme = {
        opening: statement,
        observation: statement,
        closing: statement,
        ...readingTheme,
      };
      for (const body of FAST_BODIES) expectVariants(weekThemes[body][house], theme);
    });

    test('has a departure for every fast body', () => {
      for (const body of FAST_BODIES)
        expect(events.departures[body][house]).toEqual(eventStatement);
    });

    test('has a name for event passages', () => {
      expect(events.houseNames[house]).toMatch(secondPerson);
    });

    test('has a monthly theme', () => {
      expectVariants(monthThemes[house], {
        opening: datedStatement,
        closing: statement,
        ...readingTheme,
      });
    });

    test('has a background for every transiting body', () => {
      for (const body of TRANSITING_BODIES) expectVariants(backgrounds[body][house], statement);
    });

    test('has an ingress for every transiting body', () => {
      for (const body of TRANSITING_BODIES)
        expect(events.ingresses[body][house]).toEqual(datedStatement);
    });
  });

  test.each(NAKSHATRA_IDS)('%s has four daily passages', (nakshatra) => {
    expect(dayNakshatras[nakshatra]).toEqual(repeatMatcher(statement, 4));
  });

  test.each(['mercury', 'venus', 'mars', 'jupiter', 'saturn'])(
    '%s has passages for its stations',
    (body) => {
      for (const kind of ['retrograde', 'direct']) {
        expectVariants(events.stations[body][kind], eventStatement);
      }
    },
  );

  test.each(TRANSITING_BODIES.filter((body) => body !== 'sun'))('%s has a re-entry', (body) => {
    expect(events.reentries[body]).toEqual(eventStatement);
  });

  test.each(BODIES)('%s has named colours', (body) => {
    expectVariants(colors[body], {
      name: expect.any(String),
      hex: expect.stringMatching(/^#[0-9a-f]{6}$/),
    });
  });
});
