const MIN_PASSAGE_WORD_COUNT = 12;
const MAX_SHARED_TRIGRAM_RATIO = 0.5;

export function splitWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}’'-]*/gu) ?? [];
}

function collectTrigrams(words) {
  return new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' ')));
}

/** Pairs of passages that share more than half of the shorter one's three-word sequences. */
export function findNearCopies(entries) {
  const passages = entries
    .map(({ location, text }) => ({ location, words: splitWords(text) }))
    .filter(({ words }) => words.length >= MIN_PASSAGE_WORD_COUNT)
    .map(({ location, words }) => ({ location, trigrams: collectTrigrams(words) }));

  const passagesByTrigram = new Map();
  const pairs = [];
  for (const passage of passages) {
    const sharedCounts = new Map();
    for (const trigram of passage.trigrams) {
      const earlierPassages = passagesByTrigram.get(trigram) ?? [];
      for (const other of earlierPassages)
        sharedCounts.set(other, (sharedCounts.get(other) ?? 0) + 1);
      passagesByTrigram.set(trigram, [...earlierPassages, passage]);
    }
    for (const [other, sharedCount] of sharedCounts) {
      const ratio = sharedCount / Math.min(passage.trigrams.size, other.trigrams.size);
      if (ratio > MAX_SHARED_TRIGRAM_RATIO) pairs.push([other.location, passage.location]);
    }
  }
  return pairs;
}
