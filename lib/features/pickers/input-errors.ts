import { z } from 'zod';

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

/** A zod schema that outputs the value of `parse`, or reports its error as a translated issue. */
export function createParserSchema<Input, Value>(
  parse: (input: Input) => ParseResult<Value>,
  locale: Locale,
): z.ZodType<Value, Input> {
  return z.transform((input: Input, context) => {
    const result = parse(input);
    if ('value' in result) return result.value;
    const message = describeInputError(result.error, locale);
    context.issues.push({ code: 'custom', message, input });
    return z.NEVER;
  });
}
