import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CliProc, FontIo, Ot } from 'ot-builder';

/** Noto Sans Devanagari lacks all of these, and Fira Code the primes. */
const SYMBOLS = '′″±½';
/** Copied byte for byte: ot-builder's own encoding changes the shaping of some words. */
const SHAPING_TABLES = ['GDEF', 'GPOS', 'GSUB'];

const FONT_SOURCES = [
  {
    fontPath: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
    symbolFontPath: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  },
  {
    fontPath: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
    symbolFontPath: 'noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  },
  {
    fontPath: 'fira-code/400Regular/FiraCode_400Regular.ttf',
    symbolFontPath: 'noto-sans/400Regular/NotoSans_400Regular.ttf',
  },
];

function readGoogleFont(fontPath: string): Ot.Sfnt {
  return FontIo.readSfntOtf(readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`)));
}

/** Appends the glyphs of `SYMBOLS`, so every glyph of `original` keeps its index. */
function addSymbols(original: Ot.Sfnt, symbolSource: Ot.Sfnt): Ot.Sfnt {
  const font = FontIo.readFont(original, Ot.ListGlyphStoreFactory);
  const symbols = FontIo.readFont(symbolSource, Ot.ListGlyphStoreFactory);
  CliProc.subsetFont(symbols, SYMBOLS, Ot.ListGlyphStoreFactory);
  CliProc.rebaseFont(symbols, font.head.unitsPerEm);
  CliProc.mergeFonts(font, symbols, Ot.ListGlyphStoreFactory);

  const merged = FontIo.writeFont(font);
  for (const [tag, table] of original.tables) {
    if (SHAPING_TABLES.includes(tag)) merged.tables.set(tag, table);
  }
  return merged;
}

for (const { fontPath, symbolFontPath } of FONT_SOURCES) {
  const merged = addSymbols(readGoogleFont(fontPath), readGoogleFont(symbolFontPath));
  writeFileSync(path.join('assets/fonts', path.basename(fontPath)), FontIo.writeSfntOtf(merged));
}
