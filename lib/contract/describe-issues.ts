import type { z } from 'zod';

const MAX_ISSUE_COUNT = 5;

/** Names the invalid fields and their rules. The rejected values are never included. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
