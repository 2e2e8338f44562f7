import { convertToPlainText, parseMarkdown } from '@/lib/features/chat/parse-markdown';

test('nested emphasis becomes styled spans', () => {
  expect(parseMarkdown('a **b *c*** `d`')[0].spans).toEqual([
    { text: 'a ', styles: [] },
    { text: 'b ', styles: ['strong'] },
    { text: 'c', styles: ['strong', 'em'] },
    { text: ' ', styles: [] },
    { text: 'd', styles: ['code'] },
  ]);
});

test.each([
  ['block HTML', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['inline HTML', 'a <b onclick="x">b</b>', 'a <b onclick="x">b</b>'],
  ['special characters', `Sun & Moon's "1 < 2" \\*`, `Sun & Moon's "1 < 2" *`],
  ['an image', '![Moon](https://example.test/moon.png)', 'Moon'],
  ['a link', '[Moon](https://example.test)', 'Moon (https://example.test)'],
  ['a bare URL', 'See https://example.test', 'See https://example.test'],
  ['unclosed emphasis', 'The **Moo', 'The **Moo'],
  ['a heading', '# Moon\nThe mind.', 'Moon\n\nThe mind.'],
  ['a nested list', '3. a\n   - b\n4. c', '3. a\n  • b\n4. c'],
  ['a table', '| a | b |\n|---|---|\n| 1 | 2 |', 'a · b\n\n1 · 2'],
])('plain text of %s', (_name, source, expected) => {
  expect(convertToPlainText(source)).toBe(expected);
});

test('a reply nested too deeply for the lexer keeps its text', () => {
  expect(convertToPlainText(`${'>'.repeat(19_000)} Moon`)).toContain('Moon');
});
