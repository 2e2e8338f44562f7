import * as v from 'valibot';

const MAX_ISSUE_COUNT = 5;

export function listPathKeys({ path }: v.GenericIssue): string[] {
  return path?.map(({ key }) => String(key)) ?? [];
}

/** Names the invalid fields and their rules. */
export function describeIssues(issues: v.GenericIssue[]): string {
  return issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => (issue.path ? `${v.getDotPath(issue)}: ${issue.message}` : issue.message))
    .join('; ');
}
