import * as passages from '@/content/en/interpretations';
import { describeFeature, formatRarity } from '@/lib/features/interpretations/portrait-text';
import { describeSunSigns } from '@/lib/features/interpretations/sun-signs-text';
import {
  castDelhiWindow,
  castTorontoWindow,
  castWindowAround,
  DELHI,
} from '@/test/support/chart-windows';
import { locale } from '@/test/support/locale';

test.each([
  [30_000, 'about 1 in 3 births'],
  [291, 'about 1 in 340 births'],
  [99, 'under 1 in 1,000 births'],
  [0, 'under 1 in 1,000 births'],
])('%i matches in 100,000 are "%s"', (matchCount, expectedText) => {
  expect(formatRarity(matchCount, locale)).toBe(expectedText);
});

test('a feature without traits names its sign and states no rarity', () => {
  const feature = { body: 'venus', traits: [], matchCount: 100_000 };

  const { caption } = describeFeature(feature, {
    chartWindow: castTorontoWindow(),
    passages,
    locale,
  });

  expect(caption).toBe('Venus in Leo');
});

test('a feature without traits has the line of its sign', () => {
  const feature = { body: 'venus', traits: [], matchCount: 100_000 };

  const { text } = describeFeature(feature, { chartWindow: castTorontoWindow(), passages, locale });

  expect(text).toBe(passages.portraitSigns.venus.leo);
});

test('17 April has the Sun in Aries in both zodiacs', () => {
  expect(describeSunSigns(castWindowAround('1990-04-17T06:00Z', DELHI), locale)).toMatchObject({
    title: 'Sun in Aries',
    comparison: 'The same as your Western sign',
  });
});

test('an uncertain Sun sign names both candidates', () => {
  const { title } = describeSunSigns(castDelhiWindow({ toleranceMinutes: 60 }), locale);

  expect(title).toBe('Sun in Taurus or Gemini');
});
