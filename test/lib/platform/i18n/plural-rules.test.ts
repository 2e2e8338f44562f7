import { runInNewContext } from 'node:vm';

import { buildSync } from 'esbuild';

const REMOVE_APIS_MISSING_FROM_HERMES = `
  for (const name of ['PluralRules', 'Locale', 'ListFormat', 'Segmenter', 'DisplayNames']) delete Intl[name];`;

test('without native plural rules, zero is singular in Hindi and plural in English', () => {
  const entryPoints = ['lib/platform/i18n/plural-rules.ts'];
  const [polyfill] = buildSync({ entryPoints, bundle: true, write: false }).outputFiles;

  const categories = runInNewContext(`${REMOVE_APIS_MISSING_FROM_HERMES}${polyfill.text}
    ['hi', 'en'].map((language) => new Intl.PluralRules(language).select(0)).join()`);

  expect(categories).toBe('one,other');
});
