/** Joins the `parts` that have text. */
export function formatCaption(
  parts: (string | null | false | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
