import { buildStylesheet } from '@/lib/features/report/stylesheet';

test('no font size for Devanagari is below 13 pixels', () => {
  const declarations = buildStylesheet('devanagari').matchAll(/-size: (\d+)px/g);

  expect(Math.min(...Array.from(declarations, ([, size]) => Number(size)))).toBe(13);
});
