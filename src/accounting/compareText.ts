/** Orders by UTF-16 code unit, which is much faster than `localeCompare` and the same in every locale. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
