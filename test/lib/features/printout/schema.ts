import * as v from 'valibot';

import { GLOSSARY } from '@/content/en/learn/glossary';
import { createPrintoutSchema } from '@/lib/features/printout/printout-schema';
import { createVocabulary } from '@/lib/features/printout/vocabulary';
import { locale } from '@/test/support/locale';

const printoutSchema = createPrintoutSchema(createVocabulary(GLOSSARY, locale), locale);

export function parseTexts(texts) {
  return v.safeParse(printoutSchema, { ascendant: '', moon: '', rahu: '', dasha: '', ...texts });
}
