/** Joins the notes that have text into one caption. */
export function joinNotes(
  notes: (string | null | false | undefined)[],
): string {
  return notes.filter(Boolean).join(' · ');
}
