export function splitSearchWords(searchText: string): string[] {
  return searchText.toLowerCase().match(/\S+/g) ?? [];
}

/** Keeps the rows whose text contains every word of `searchText`, ignoring case. */
export function filterByText<Row>(
  rows: Row[],
  searchText: string,
  getText: (row: Row) => string,
): Row[] {
  const words = splitSearchWords(searchText);
  if (words.length === 0) {
    return rows;
  }
  return rows.filter(row => {
    const text = getText(row).toLowerCase();
    return words.every(word => text.includes(word));
  });
}
