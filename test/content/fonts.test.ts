import { readFileSync } from 'node:fs';

import { FontIo, Ot } from 'ot-builder';

import { LANGUAGE_CODES } from '@/content/languages';
import { FONT_FAMILIES } from '@/lib/platform/theme/tokens';

import { readContentEntries } from './support/content-entries';

function listMissingCharacters(family, text) {
  const bytes = readFileSync(`assets/fonts/${family}.ttf`);
  const { cmap } = FontIo.readFont(FontIo.readSfntOtf(bytes), Ot.ListGlyphStoreFactory);
  return [...new Set(text.replace(/\s/g, ''))].filter(
    (character) => !cmap.unicode.get(character.codePointAt(0)),
  );
}

test.each([FONT_FAMILIES.regular, FONT_FAMILIES.strong])(
  '%s has every character of every language’s text',
  (family) => {
    const texts = LANGUAGE_CODES.flatMap(readContentEntries).map(({ text }) => text);

    expect(listMissingCharacters(family, texts.join(''))).toEqual([]);
  },
);

test.each(Object.values(FONT_FAMILIES))('%s has the characters of degrees and ranges', (family) => {
  expect(listMissingCharacters(family, '0123456789°′″±½–−')).toEqual([]);
});
