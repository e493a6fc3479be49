/** Removes case, spacing and punctuation, so that `Opening Balance (₹)` equals `openingBalance`. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/\band\b|[\s_\-.:/&()%₹*?]/g, '');
}
