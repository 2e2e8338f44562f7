import * as v from 'valibot';

import { confirmResetRequestSchema } from '@/lib/contract/auth';
import { describeIssues } from '@/lib/contract/describe-issues';
import { parseIfValid, parseWithRedactedIssues } from '@/lib/contract/parse-input';

const invalidRequest = { attemptId: 'secret', password: 1234567890 };

test('parseIfValid returns undefined for invalid input', () => {
  expect(parseIfValid(confirmResetRequestSchema, invalidRequest)).toBeUndefined();
});

test('redacted issues name each field and rule, and no value', () => {
  const { issues } = parseWithRedactedIssues(confirmResetRequestSchema, invalidRequest);
  expect(describeIssues(issues)).toBe(
    'attemptId: Expected uuid; code: Required; password: Expected string',
  );
});

test.each([
  ['Expected a non-empty value', v.pipe(v.string(), v.nonEmpty()), ''],
  ['Expected a length >=10', v.pipe(v.string(), v.minCodePoints(10)), 'secret'],
  ['Expected a value <=1', v.pipe(v.number(), v.maxValue(1)), 2],
  ['Expected text that includes "@"', v.pipe(v.string(), v.includes('@')), 'secret'],
])('a redacted issue describes its rule as: %s', (expectedMessage, schema, input) => {
  expect(describeIssues(parseWithRedactedIssues(schema, input).issues)).toBe(expectedMessage);
});
