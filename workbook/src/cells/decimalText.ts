const CURRENCY_MARKS = /₹|\b(?:rs\.?|inr)|\/-$/gi;

/** Digits with no separators, with Indian ones (`1,23,456`) or with international ones (`123,456`). */
const UNSIGNED_DECIMAL =
  /^(?:(?:\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?|\.\d+)$/;

/** `-500`, `(-)500`, `(500)` or `500 Cr`. Exactly one group captures the magnitude. */
const NEGATIVE_NOTATION = /^(?:[-−]|\(-\))(.+)$|^\((.+)\)$|^(.+)cr\.?$/i;

/** `+500` or `500 Dr` */
const POSITIVE_NOTATION = /^\+(.+)$|^(.+)dr\.?$/i;

/**
 * Reads a number as Indian accountants write it, or returns NaN. A decimal comma (`12,50`) and two
 * signs (`-500 Cr`) are ambiguous, so they are unreadable.
 */
export function parseDecimalText(text: string): number {
  const signedText = text.replace(CURRENCY_MARKS, ' ').trim();
  const negativeMatch = NEGATIVE_NOTATION.exec(signedText);
  const signMatch = negativeMatch ?? POSITIVE_NOTATION.exec(signedText);
  const unsignedText = signMatch
    ? signMatch.slice(1).join('').trim()
    : signedText;
  if (!UNSIGNED_DECIMAL.test(unsignedText)) {
    return NaN;
  }
  const magnitude = Number(unsignedText.replace(/,/g, ''));
  return negativeMatch ? 0 - magnitude : magnitude;
}
