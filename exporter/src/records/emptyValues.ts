/** Returns `fields` without its undefined members, or undefined if none is left. */
export function omitEmptyFields<Fields extends object>(
  fields: Fields,
): Fields | undefined {
  const entries = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  return entries.length > 0
    ? (Object.fromEntries(entries) as Fields)
    : undefined;
}

export function omitEmptyList<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
