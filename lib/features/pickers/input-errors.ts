import * as v from 'valibot';

import type { InputError, ParseResult } from '@/lib/domain/input/parse-result';
import type { Locale } from '@/lib/platform/i18n/locale';

export function describeInputError(
  { code, values, date }: InputError,
  { t, formatCalendarDate }: Locale,
): string {
  return t(`input:${code}`, {
    ...values,
    date: date && formatCalendarDate(date, 'long'),
    month: date && formatCalendarDate(date, 'monthYear'),
  });
}

/** A schema that outputs the value of `parse`, or reports its error as a translated issue. */
export function createParserSchema<Input, Value>(
  parse: (input: Input) => ParseResult<Value>,
  locale: Locale,
): v.GenericSchema<Input, Value> {
  return v.pipe(
    v.custom<Input>(() => true),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parse(dataset.value);
      if ('value' in result) return result.value;
      addIssue({ message: describeInputError(result.error, locale) });
      return NEVER;
    }),
  );
}
