import { loadContent } from '@/content/languages';
import { SIGN_IDS } from '@/lib/domain/astrology';
import { composeReading } from '@/lib/domain/readings';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { LANGUAGE_RULES } from '@/test/content/support/language-rules';

/** The longest text that fits above the tab bar at 390 by 844 points. */
const MAX_TEXT_LENGTH = 640;

const listDates = (firstDate, count, stepDays) =>
  Array.from({ length: count }, (_, index) => addCalendarDays(firstDate, index * stepDays));

/** One series of readings for each sign. */
const composeSeries = (period, dates, sky, content) =>
  SIGN_IDS.map((_, sign) =>
    dates.map((date) => composeReading({ sign, period, date, ...sky }, content)),
  );

const listSentences = ({ headline, text, luckyIntention, prompt }) => [
  headline,
  ...text.split(/(?<=[.?।]”?)\s+/),
  luckyIntention,
  prompt,
];

/** The values that occur twice within `maxDistance` consecutive steps of a series. */
function findRepeats(series, listValues, maxDistance) {
  const lastIndexes = new Map();
  const repeats = [];
  series.forEach((reading, index) => {
    for (const value of listValues(reading)) {
      if (lastIndexes.has(value) && index - lastIndexes.get(value) <= maxDistance) {
        repeats.push(`${reading.id}: ${value}`);
      }
      lastIndexes.set(value, index);
    }
  });
  return repeats;
}

const INDIA = { utcOffsetSeconds: 19_800 };
const KIRITIMATI_RAMAN = { utcOffsetSeconds: 50_400, options: { ayanamsa: 'raman', node: 'true' } };
const PAGO_PAGO = { utcOffsetSeconds: -39_600 };

const SERIES = [
  {
    period: 'day',
    dates: listDates('1800-01-01', 400, 1),
    sky: PAGO_PAGO,
    textGap: 366,
    sentenceGap: 7,
  },
  {
    period: 'day',
    dates: listDates('2026-01-01', 3 * 366, 1),
    sky: INDIA,
    textGap: 366,
    sentenceGap: 7,
  },
  {
    period: 'day',
    dates: listDates('2099-11-27', 400, 1),
    sky: KIRITIMATI_RAMAN,
    textGap: 366,
    sentenceGap: 7,
  },
  {
    period: 'week',
    dates: listDates('2026-01-05', 105, 7),
    sky: INDIA,
    textGap: 3,
    sentenceGap: 2,
  },
  {
    period: 'month',
    dates: listDates('2026-01-28', 36, 30),
    sky: KIRITIMATI_RAMAN,
    textGap: 12,
    sentenceGap: 2,
  },
];

describe.each(LANGUAGE_RULES.flatMap((rules) => SERIES.map((series) => ({ ...rules, ...series }))))(
  'each $period from $dates.0 in $language',
  ({ language, lengthRatio, period, dates, sky, textGap, sentenceGap }) => {
    let seriesBySign;
    beforeAll(async () => {
      seriesBySign = composeSeries(period, dates, sky, await loadContent(language, 'horoscope'));
    });

    test(`no text repeats within ${textGap} periods`, () => {
      const repeats = seriesBySign.flatMap((series) =>
        findRepeats(series, ({ text }) => [text], textGap),
      );

      expect(repeats).toEqual([]);
    });

    test(`no headline, sentence, intention or prompt returns within ${sentenceGap} periods`, () => {
      const repeats = seriesBySign.flatMap((series) =>
        findRepeats(series, listSentences, sentenceGap),
      );

      expect(repeats).toEqual([]);
    });

    test('no two signs share a text', () => {
      const datesWithSharedText = dates.filter(
        (_, index) =>
          new Set(seriesBySign.map((series) => series[index].text)).size < SIGN_IDS.length,
      );

      expect(datesWithSharedText).toEqual([]);
    });

    test('no text keeps a placeholder', () => {
      expect(seriesBySign.flat().filter(({ text }) => /[{}]/.test(text))).toEqual([]);
    });

    test('every text fits a phone screen', () => {
      expect(
        seriesBySign.flat().filter(({ text }) => text.length > MAX_TEXT_LENGTH * lengthRatio),
      ).toEqual([]);
    });
  },
);
