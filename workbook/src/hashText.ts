import MurmurHash3 from 'imurmurhash';

/**
 * Returns a short digest that shows whether `text` has changed: its length and its 32-bit MurmurHash3.
 * A digest is compared only with the previous one of the same sheet, so the chance of
 * missing an edit is 1 in 2^32 if the length stays the same, however large the company is.
 */
export function hashText(text: string): string {
  return `${MurmurHash3(text).result().toString(36)}_${text.length.toString(36)}`;
}
