/** Keeps both texts. One often contains the other, because a new account copies the guest's drafts. */
export function mergeDraftText(first: string, second: string, separator = '\n\n'): string {
  if (first.includes(second.trim())) return first;
  return second.includes(first.trim()) ? second : `${first}${separator}${second}`;
}
