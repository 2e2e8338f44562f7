import { readdirSync } from 'node:fs';

import { readContentEntries } from './support/content-entries';
import { LANGUAGE_RULES } from './support/language-rules';
import { findNearCopies } from './support/near-copies';

describe.each(LANGUAGE_RULES)('in $language', ({ language, prediction }) => {
  const entries = readContentEntries(language);

  test('the walk finds text in every directory', () => {
    const walkedNames = new Set(entries.map(({ location }) => location.split(/[/ ]/)[0]));

    const directoryNames = readdirSync(`content/${language}`).filter((name) => name !== 'index.ts');
    expect(walkedNames).toEqual(new Set(directoryNames));
  });

  test('no text predicts', () => {
    expect(entries.filter(({ text }) => prediction.test(text))).toEqual([]);
  });

  test('no two editorial passages are near copies', () => {
    // Interface strings are exempt: plural forms and sibling error messages are alike by design.
    const editorialEntries = entries.filter(({ location }) => !location.startsWith('strings/'));

    expect(findNearCopies(editorialEntries)).toEqual([]);
  });
});

test('a template with swapped keywords counts as a near copy', () => {
  const fillTemplate = (body, quality) => ({
    location: body,
    text: `With ${body} in this sign, tradition links your manner with ${quality}, and others may notice it long before you do. Where does it help you most?`,
  });

  const pairs = findNearCopies([fillTemplate('Mars', 'courage'), fillTemplate('Venus', 'charm')]);

  expect(pairs).toEqual([['Mars', 'Venus']]);
});
