import * as v from 'valibot';

import { parsePrintedDasha } from '@/lib/domain/printout/parse-dasha';
import { parsePrintedLongitude } from '@/lib/domain/printout/parse-longitude';
import { PRINTED_POINTS, type Printout, type PrintoutResult } from '@/lib/domain/printout/printout';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { PrintoutVocabulary } from './vocabulary';

export const PRINTOUT_FIELDS = [...PRINTED_POINTS, 'dasha'] as const;
export const MAX_PRINTED_TEXT_LENGTH = 100;

/** The form's fields as typed. Any of them can be empty. */
export type PrintoutTexts = Record<keyof Printout, string>;

export function createPrintoutSchema(
  vocabulary: PrintoutVocabulary,
  { t }: Locale,
): v.GenericSchema<PrintoutTexts, Printout> {
  function createField<Value>(
    parseText: (text: string) => PrintoutResult<Value>,
  ): v.GenericSchema<string, Value | undefined> {
    return v.pipe(
      v.string(),
      v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
        if (text.trim() === '') return undefined;
        const result = parseText(text);
        if ('value' in result) return result.value;
        addIssue({ message: t(`printout:errors.${result.error}`) });
        return NEVER;
      }),
    );
  }

  const longitude = createField((text) => parsePrintedLongitude(text, vocabulary));
  const dasha = createField((text) => parsePrintedDasha(text, vocabulary));
  return v.pipe(
    v.object({ ascendant: longitude, moon: longitude, rahu: longitude, dasha }),
    v.forward(
      v.check(
        (printout) => PRINTOUT_FIELDS.some((field) => printout[field]),
        t('printout:errors.empty'),
      ),
      ['ascendant'],
    ),
  );
}
