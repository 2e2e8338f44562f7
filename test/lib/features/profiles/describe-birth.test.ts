import { describeBirthInWords } from '@/lib/features/profiles/describe-birth';
import { loadLanguage } from '@/lib/platform/i18n/language-packs';
import { createLocale } from '@/lib/platform/i18n/locale';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const STANDARD_OFFSET = { seconds: 19_800, kind: 'standard' };

test('states the weekday, time of day, offset, place and coordinates', () => {
  expect(describeBirthInWords(buildProfile(), STANDARD_OFFSET, locale)).toBe(
    'Friday 15 June 1990, 6:30 in the morning, UTC+05:30 · Delhi · 28°37′N 77°13′E',
  );
});

test.each([
  [{ birthTime: '00:05' }, '12:05 just after midnight'],
  [{ birthTime: '12:00' }, '12:00 noon'],
  [{ birthTime: '12:05' }, '12:05 in the afternoon'],
  [{ birthTime: '18:30' }, '6:30 in the evening'],
  [{ birthTime: '23:00', timeToleranceMin: 30 }, '11:00 at night ±30 minutes'],
  [{ birthSecond: 45 }, '6:30:45 in the morning'],
  [{ birthDate: '1900-03-23' }, 'Friday 23 March 1900 (Gregorian)'],
  [{ possibleOffsetsSec: [19_800, 17_460] }, 'UTC+05:30 or UTC+04:51'],
  [{ placeLabel: '' }, 'UTC+05:30 · 28°37′N'],
  [{ birthTime: null }, 'time unknown'],
])('describes %j as "%s"', (overrides, expectedText) => {
  expect(describeBirthInWords(buildProfile(overrides), STANDARD_OFFSET, locale)).toContain(
    expectedText,
  );
});

test.each([
  ['03:59', 'रात 3:59'],
  ['04:00', 'सुबह 4:00'],
])('describes %s in Hindi as "%s"', async (birthTime, expectedText) => {
  await loadLanguage('hi');
  const hindiLocale = createLocale('hi', 'english');

  expect(describeBirthInWords(buildProfile({ birthTime }), STANDARD_OFFSET, hindiLocale)).toContain(
    expectedText,
  );
});
