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
