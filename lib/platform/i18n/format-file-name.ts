const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Joins the words of `title`, in any script, with hyphens. Punctuation and emoji are dropped. */
export function formatFileName(title: string, extension: string): string {
  const words = title.match(WORD_PATTERN) ?? [];
  return `${words.join('-')}.${extension}`;
}
