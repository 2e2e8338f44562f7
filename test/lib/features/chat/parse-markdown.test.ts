import { MAX_TEXT_LENGTH } from '@/lib/contract/records';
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
  ['a table', '| a | b |\n|---|---|\n| 1 | 2 |', 'a · b\n1 · 2'],
  ['a table row with an extra cell', 'a | b\n--|--\n1 | 2 | 3', 'a · b\n1 · 2 · 3'],
  ['entities', 'Sun &amp; Moon, 5&deg; &#8211; &#x915;', 'Sun & Moon, 5° – क'],
  ['an entity in an image', '![Sun &amp; Moon](a.png)', 'Sun & Moon'],
  ['bold text with a suffix', '**Moon**s', 'Moons'],
  ['an entity in code', '`&amp;`', '&amp;'],
  [
    'a link with a title',
    '[Moon](https://example.test/चन्द्र "Mind")',
    'Moon (https://example.test/चन्द्र Mind)',
  ],
  ['an autolink', '<https://example.test>', 'https://example.test'],
  ['a bold URL', '**https://example.test/a**', 'https://example.test/a'],
  ['a quote', '>5 years', '> 5 years'],
  ['a code block', '```\na * b\n```', 'a * b'],
])('plain text of %s', (_name, source, expected) => {
  expect(convertToPlainText(source)).toBe(expected);
});

test.each([
  'A dasha may take 2~3 months, or 10~12',
  'It is ~~not~~ good',
  '2*3*4 and 2**3 + 4**5',
  'https://example.test/_a_/__b__/c?d=1&copy=2',
  'a*b*c and x**2 + y**2',
  '[Moon]: mind',
  '1. Aries\n5. Leo\n9) Sagittarius',
  '1. Aries\n1990.',
  '***',
])('%j is unchanged', (source) => {
  expect(convertToPlainText(source)).toBe(source);
});

test('a reply with more than 2,000 nodes is one unformatted block', () => {
  const source = '- a\n'.repeat(1001);

  expect(parseMarkdown(source)).toMatchObject([{ spans: [{ text: source }] }]);
});

// prettier-ignore
const PATHOLOGICAL_UNITS = [
  '[a](', '[', '![[]()', '[[a]](', '[a](<b', '[a](b "', '[a]: b\n', '*a **a ', '*a_ ', 'a*', 'a://_',
  '`a``', '<a@', '&#', '\\', '>', '> - ', '- ', '1. ', '-\n', '|a', '|-\n', '~~a ',
];

test.each(PATHOLOGICAL_UNITS)('%j repeated to the length limit keeps the text after it', (unit) => {
  const source = ' Moon'.padStart(MAX_TEXT_LENGTH, unit);

  expect(convertToPlainText(source)).toContain('Moon');
});
