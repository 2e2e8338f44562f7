import * as v from 'valibot';

import {
  createListSchema,
  createTextSchema,
  createUrlSchema,
  dateSchema,
  emailSchema,
  refuseArrays,
  timestampSchema,
} from '@/lib/contract/formats';

test.each([
  ['2024-02-29', true],
  ['2000-02-29', true],
  ['2023-12-31', true],
  ['1900-02-29', false],
  ['2024-02-30', false],
  ['2023-04-31', false],
])('the validity of the date %s is %s', (date, expected) => {
  expect(v.is(dateSchema, date)).toBe(expected);
});

test.each([
  ['2024-03-31T10:00:00Z', true],
  ['2024-03-31T10:00:00.123Z', true],
  ['2024-04-31T10:00:00Z', false],
  ['2024-03-31T10:00Z', false],
  ['2024-03-31 10:00:00Z', false],
  ['2024-03-31T10:00:00+05:30', false],
])('the validity of the timestamp %s is %s', (timestamp, expected) => {
  expect(v.is(timestampSchema, timestamp)).toBe(expected);
});

test.each([
  ["anil.d'souza@example.com", true],
  ['asha@xn--11b5bs3a9aj6g.example', true],
  ['asha@localhost', false],
  ['asha..rao@example.com', false],
])('the validity of the email address %s is %s', (email, expected) => {
  expect(v.is(emailSchema, email)).toBe(expected);
});

test.each([
  ['abc', true],
  ['🌙🌙🌙', true],
  ['abcd', false],
  ['🌙🌙ab', false],
  ['🌙🌙🌙🌙', false],
])('with a limit of 3 code points, the validity of %s is %s', (text, expected) => {
  expect(v.is(createTextSchema(3), text)).toBe(expected);
});

test.each([
  ['https://example.com/a', true],
  ['http://example.com', false],
  ['https:example.com', false],
  ['https://a.example\\@b.example', false],
])('the validity of the HTTPS URL %s is %s', (url, expected) => {
  expect(v.is(createUrlSchema(/^https:\/\//, 'Expected HTTPS'), url)).toBe(expected);
});

test('a list reports only its first invalid item', () => {
  const { issues } = v.safeParse(createListSchema(v.string(), 10), ['a', 1, 2]);
  expect(issues.map(v.getDotPath)).toEqual(['1']);
});

test('refuseArrays refuses an array where every key is optional', () => {
  expect(v.is(refuseArrays(v.object({ theme: v.optional(v.string()) })), [])).toBe(false);
});
