/** The danda ends a Hindi sentence. The minifier writes it as an escape. */
const DANDA_PATTERN = /।|\\u0964/g;

export async function countHindiSentences(request, scriptUrls) {
  let count = 0;
  for (const url of scriptUrls) {
    const response = await request.get(url);
    count += (await response.text()).match(DANDA_PATTERN)?.length ?? 0;
  }
  return count;
}
