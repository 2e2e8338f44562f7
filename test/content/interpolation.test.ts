import { interpolate } from '@/content/interpolation';

test('every occurrence of a placeholder is filled', () => {
  expect(interpolate('On {{when}}: rest. Until {{when}}.', { when: 'Friday' })).toBe(
    'On Friday: rest. Until Friday.',
  );
});

test.each(['<b>&', '$&', '{{name}}'])('the value %s is inserted as it is', (name) => {
  expect(interpolate('For {{name}}.', { name })).toBe(`For ${name}.`);
});
