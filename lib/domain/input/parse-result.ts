import { z } from 'zod';

/** `error` is a translated message for the user. */
export type ParseResult<Value> = { value: Value } | { error: string };

export function getParsedValue<Value>(result: ParseResult<Value>): Value | null {
  return 'value' in result ? result.value : null;
}

/** A zod schema that outputs the value of `parse`, or reports its error as an issue. */
export function createParserSchema<Input, Value>(
  parse: (input: Input) => ParseResult<Value>,
): z.ZodType<Value, Input> {
  return z.transform((input: Input, context) => {
    const result = parse(input);
    if ('value' in result) return result.value;
    context.issues.push({ code: 'custom', message: result.error, input });
    return z.NEVER;
  });
}
