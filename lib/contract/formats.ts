import * as v from 'valibot';

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const SHORTEST_MONTH_DAYS = 28;
/** Narrower than `v.isoTimestamp`, because timestamps are compared as text and so must all be UTC. */
const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3])(?::[0-5]\d){2}(?:\.\d+)?Z$/;
/** Wider than `v.email`, which refuses an apostrophe in the name and `xn--` in the domain. */
const EMAIL_PATTERN = /^(?:[\w'+-]+\.)*[\w'+-]*[\w+-]@(?:[A-Za-z\d][A-Za-z\d-]*\.)+[A-Za-z]{2,}$/;
/** URL parsers disagree about the host of `https://a.example\@b.example`. */
const AMBIGUOUS_HOST_PATTERN = /^\w+:\/*[^/?#]*\\/;

/** The date patterns accept 31 days in every month. */
function hasExistingDay(text: string): boolean {
  const date = text.slice(0, DATE_LENGTH);
  const day = Number(date.slice(-2));
  return day <= SHORTEST_MONTH_DAYS || new Date(date).getUTCDate() === day;
}

const existingDaySchema = v.pipe(v.string(), v.check(hasExistingDay, 'Expected an existing day'));

export const dateSchema = v.pipe(v.string(), v.isoDate(), existingDaySchema);

export const timestampSchema = v.pipe(
  v.string(),
  v.regex(TIMESTAMP_PATTERN, 'Expected an ISO 8601 timestamp in UTC'),
  v.metadata({ format: 'date-time' }),
  existingDaySchema,
);

export const emailSchema = v.pipe(
  v.string(),
  v.regex(EMAIL_PATTERN, 'Expected an email address'),
  v.metadata({ format: 'email' }),
);

/** `HH:mm`. `v.isoTime` would be described as JSON Schema's `time`, which requires seconds. */
export const clockTimeSchema = v.pipe(v.string(), v.regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/));
export const uuidSchema = v.pipe(v.string(), v.uuid());
export const integerSchema = v.pipe(v.number(), v.safeInteger());

export function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** For a query parameter or an environment variable, which arrives as text. */
export function coerceToNumber(schema: v.GenericSchema<number>): v.GenericSchema<unknown, number> {
  return v.pipe(v.unknown(), v.toNumber('Expected number'), schema);
}

/** Like `v.maxCodePoints`, but it counts only where `text.length` cannot decide: imports are large. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  const isWithinLimit = (text: string): boolean =>
    text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);
  return v.pipe(
    v.string(),
    v.check(isWithinLimit, `Expected at most ${maxLength} code points`),
    v.metadata({ maxLength }),
  );
}

/** The output has no tabs or line breaks, which the URL parser ignores. */
export function createUrlSchema(prefixPattern: RegExp, message: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.url(message),
    v.transform((url) => url.replace(/[\t\n\r]/g, '')),
    v.check((url) => prefixPattern.test(url) && !AMBIGUOUS_HOST_PATTERN.test(url), message),
  );
}

/** `v.object` accepts an array as an object, so the array passes if every key is optional. */
export function refuseArrays<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output> {
  return v.pipe(
    v.custom((input) => !Array.isArray(input), 'Expected Object'),
    schema,
  );
}

/** Stops at the first invalid item, so that a huge invalid list is refused quickly. */
export function createListSchema<Input, Output>(
  itemSchema: v.GenericSchema<Input, Output>,
  maxLength: number,
): v.GenericSchema<Input[], Output[]> {
  return v.pipe(v.config(v.array(itemSchema), { abortEarly: true }), v.maxLength(maxLength));
}
