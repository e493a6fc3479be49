import { joinConditions, sql, type SqlFragment } from './sqlFragment';

/** Keeps a pasted paragraph within the limit of 999 parameters. Later words are ignored. */
const MAX_WORD_COUNT = 20;

/** True if `buildWordCondition` holds for every word of `searchText`, and so for a blank one. */
export function buildEveryWordCondition(
  searchText: string,
  buildWordCondition: (word: string) => SqlFragment,
): SqlFragment {
  const words: string[] = searchText.match(/\S+/g) ?? [];
  return joinConditions(
    words
      .slice(0, MAX_WORD_COUNT)
      .map(word => sql`(${buildWordCondition(word)})`),
  );
}

/** True if `expression` contains every word of `searchText`, ignoring the case of Latin letters. */
export function buildContainsCondition(
  expression: SqlFragment,
  searchText: string,
): SqlFragment {
  return buildEveryWordCondition(
    searchText,
    word => sql`instr(lower(${expression}), lower(${word})) > 0`,
  );
}
