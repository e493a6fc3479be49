import Fuse from 'fuse.js';

export interface Candidate<Value> {
  text: string;
  value: Value;
}

/** Allowed edits per letter of a word. The second applies only if the first matches nothing. */
const ERROR_THRESHOLDS = [0.2, 0.4];

const MAX_INITIALS_LENGTH = 3;
const MIN_TRIGRAM_WORD_LENGTH = 6;

/**
 * Returns `word` and the parts of it that a misspelt name can still contain. One typo leaves at
 * least one part intact. A short word can stand for initials, as `rk` does for `R.K.`.
 */
export function getWordFragments(word: string): string[] {
  if (word.length <= MAX_INITIALS_LENGTH) {
    return [word, Array.from(word).join('.')];
  }
  const length = word.length < MIN_TRIGRAM_WORD_LENGTH ? 2 : 3;
  return [word, word.slice(0, 2), word.slice(-length)];
}

function appendUndottedText(text: string): string {
  return text.includes('.') ? `${text} ${text.replaceAll('.', '')}` : text;
}

/** Returns the values whose text approximately contains every word, best first. Ties keep their order. */
export function rankCandidates<Value>(
  candidates: readonly Candidate<Value>[],
  words: readonly string[],
): Value[] {
  const query = { $and: words.map(text => ({ text })) };
  for (const threshold of ERROR_THRESHOLDS) {
    const results = new Fuse(candidates, {
      keys: [{ name: 'text', getFn: ({ text }) => appendUndottedText(text) }],
      threshold,
      ignoreLocation: true,
      ignoreFieldNorm: true,
    }).search(query);
    if (results.length > 0) {
      return results.map(result => result.item.value);
    }
  }
  return [];
}
