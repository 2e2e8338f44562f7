import { createElement } from 'react';

import { adaptClassesToScript } from '@/components/ui/script-typography';
import { FONT_SIZES } from '@/lib/platform/theme/tokens';

const EYEBROW = 'text-caption uppercase tracking-[0.6px]';

test('Latin text in English keeps its classes', () => {
  expect(adaptClassesToScript(EYEBROW, 'Chart', 'latin')).toBe(EYEBROW);
});

test.each(['latin', 'devanagari'])('Devanagari loses letter spacing in a %s language', (script) => {
  expect(adaptClassesToScript(EYEBROW, 'कुंडली', script)).toBe('text-devanagari-caption');
});

test.each(Object.keys(FONT_SIZES))('nested Devanagari gets the measures of %s', (size) => {
  const spans = ['Shani, ', createElement('span', null, 'शनि')];

  expect(adaptClassesToScript(`text-${size}`, spans, 'latin')).toBe(`text-devanagari-${size}`);
});

test('a fixed line height gives way to Devanagari, but stays for digits', () => {
  const classes = 'text-[12px] leading-[16px]';

  expect(adaptClassesToScript(classes, 'कुंडली', 'devanagari')).toBe('text-[13px] leading-[21px]');
  expect(adaptClassesToScript(classes, '12', 'devanagari')).toBe(classes);
});
