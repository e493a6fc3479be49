/** Returns the digits in `text` with the separators between them, such as `2.5` or `26-27/142`. */
export function findNumerals(text: string): string[] {
  return text.match(/\d+(?:[-/.]\d+)*/g) ?? [];
}

/** Returns the spellings of a financial year that contain `numeral`: `25-26`, `2025-26` and `26-27` for `26`. */
export function listYearLabels(numeral: string): string[] {
  const shortYear = Number(numeral.slice(-2));
  return [shortYear - 1, shortYear]
    .flatMap(year => [
      `${year}-${year + 1}`,
      `20${year}-${year + 1}`,
      `20${year}-20${year + 1}`,
    ])
    .filter(label => label.split('-').includes(numeral));
}
