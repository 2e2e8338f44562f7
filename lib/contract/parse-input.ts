import * as v from 'valibot';

/** Returns undefined for invalid input, unlike the `output` of `v.safeParse`, which is always set. */
export function parseIfValid<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output | undefined {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? result.output : undefined;
}

function describeRule({ kind, type, expected, input }: v.GenericIssue): string {
  if (input === undefined) return 'Required';
  if (kind === 'schema') return `Expected ${expected}`;
  return expected ? `Expected ${type} ${expected}` : `Expected ${type}`;
}

/** Valibot's own messages quote the rejected value, which can be a password. These name only the rule. */
export function parseWithRedactedIssues<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.SafeParseResult<Schema> {
  return v.safeParse(schema, input, { message: describeRule });
}
