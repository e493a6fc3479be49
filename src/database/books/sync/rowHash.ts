/* eslint-disable no-bitwise */
import type { SqlRow } from '../../insertRows';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const NULL_WORD = 0x5bd1e995;

const { imul } = Math;

/**
 * Returns a 32-bit hash of the values of `rows`: FNV-1a over whole integers and characters, with a
 * shift after each value so that high bits affect low ones. A library hash needs the rows as text,
 * which takes several times as long in an interpreter.
 */
export function hashRows(rows: readonly SqlRow[]): number {
  let hash = FNV_OFFSET_BASIS;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    for (let columnIndex = 0; columnIndex < row.length; columnIndex++) {
      let word = row[columnIndex] ?? NULL_WORD;
      if (typeof word === 'string' || (word | 0) !== word) {
        const text = String(word);
        word = text.length;
        for (let charIndex = 0; charIndex < word; charIndex++) {
          hash = imul(hash ^ text.charCodeAt(charIndex), FNV_PRIME);
        }
      }
      hash = imul(hash ^ word, FNV_PRIME);
      hash ^= hash >>> 15;
    }
  }
  return hash;
}
