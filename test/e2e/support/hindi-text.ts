/** The commonest end of a Hindi sentence, as written and as the minifier escapes it. */
const SENTENCE_END_PATTERN = /है।|\\u0939\\u0948\\u0964/g;

export async function countHindiSentences(request, scriptUrls) {
  let count = 0;
  for (const url of scriptUrls) {
    const response = await request.get(url);
    count += (await response.text()).match(SENTENCE_END_PATTERN)?.length ?? 0;
  }
  return count;
}
