import * as v from 'valibot';

/** Returns undefined for invalid input, unlike the `output` of `v.safeParse`, which is always set. */
export function parseIfValid<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output | undefined {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? result.output : undefined;
}

/** By issue type, the words that precede the issue's `expected`, such as ">=10". */
const RULE_SUBJECTS: Partial<Record<string, string>> = {
  includes: 'text that includes',
  length: 'a length of',
  max_code_points: 'a length',
  max_length: 'a length',
  max_value: 'a value',
  min_code_points: 'a length',
  min_length: 'a length',
  min_value: 'a value',
  regex: 'text that matches',
};

function describeRule({ type, expected, input }: v.GenericIssue): string {
  if (input === undefined) return 'Required';
  if (type === 'non_empty') return 'Expected a non-empty value';
  const subject = RULE_SUBJECTS[type];
  return subject ? `Expected ${subject} ${expected}` : `Expected ${expected ?? type}`;
}

/** Valibot's own messages quote the rejected value, which can be a password. These name only the rule. */
export function parseWithRedactedIssues<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.SafeParseResult<Schema> {
  return v.safeParse(schema, input, { message: describeRule });
}
