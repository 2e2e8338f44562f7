/** Joins the texts, unless one contains the other, as when an account copied the guest's draft. */
export function mergeDraftText(first: string, second: string, separator = '\n\n'): string {
  if (first.includes(second.trim())) return first;
  return second.includes(first.trim()) ? second : `${first}${separator}${second}`;
}
