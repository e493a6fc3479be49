import Fuse from 'fuse.js';

export interface Candidate<Value> {
  text: string;
  value: Value;
}

/** Fuse is too slow for every name, so SQLite selects this many of each kind for it to rank. */
export const MAX_CANDIDATE_COUNT = 30;

/** Allowed edits per letter of a word. The second applies only if the first matches nothing. */
const ERROR_THRESHOLDS = [0.2, 0.4];

/** Each fragment costs a comparison with every name, so later words are not split. */
const MAX_SPLIT_WORD_COUNT = 2;
const MAX_INITIALS_LENGTH = 3;
const MIN_TRIGRAM_WORD_LENGTH = 6;

/**
 * Returns `word` and the parts of it that a misspelt name can still contain. One wrong letter
 * leaves at least one part intact. A short word can stand for initials, as `rk` does for `R.K.`.
 * A number has to match as typed.
 */
function getWordFragments(word: string): string[] {
  if (/^[\d.]+$/.test(word)) {
    return [word];
  }
  if (word.length <= MAX_INITIALS_LENGTH) {
    return [word, Array.from(word).join('.')];
  }
  const length = word.length < MIN_TRIGRAM_WORD_LENGTH ? 2 : 3;
  return [word, word.slice(0, 2), word.slice(-length)];
}

/** Returns the texts by which SQLite selects the candidates for `words`. The first is the first word. */
export function getSearchFragments(words: readonly string[]): string[] {
  return words.flatMap((word, index) =>
    index < MAX_SPLIT_WORD_COUNT ? getWordFragments(word) : [word],
  );
}

function appendUndottedText(text: string): string {
  return text.includes('.') ? `${text} ${text.replace(/\. ?/g, '')}` : text;
}

/** A letter that `text` lacks costs at least one edit. Counting them is much faster than a failed Fuse match. */
function canMatchWord(text: string, word: string, threshold: number): boolean {
  const missingLetters = Array.from(word).filter(
    letter => !text.includes(letter),
  );
  return missingLetters.length <= threshold * word.length;
}

/**
 * Returns the values whose text approximately contains every word, best first. Among equally good
 * ones, those that start with the first word come first.
 */
export function rankCandidates<Value>(
  candidates: readonly Candidate<Value>[],
  words: readonly string[],
): Value[] {
  const query = { $and: words.map(text => ({ text })) };
  const getPrefixRank = ({ text }: Candidate<Value>): number =>
    Number(text.startsWith(words[0]));
  const orderedCandidates = candidates
    .map(({ text, value }) => ({
      text: appendUndottedText(text.toLowerCase()),
      value,
    }))
    .sort((first, second) => getPrefixRank(second) - getPrefixRank(first));
  for (const threshold of ERROR_THRESHOLDS) {
    const possibleMatches = orderedCandidates.filter(({ text }) =>
      words.every(word => canMatchWord(text, word, threshold)),
    );
    const results = new Fuse(possibleMatches, {
      keys: ['text'],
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
