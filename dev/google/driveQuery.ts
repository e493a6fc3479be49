import { SPREADSHEET_MIME_TYPE } from '@lekhapal/workbook';
import type { FakeFile } from './fileStore';
import { createBadRequestError } from './googleError';

type FilePredicate = (file: FakeFile) => boolean;

const QUOTED = String.raw`'((?:[^'\\]|\\.)*)'`;

/** The search terms that the app and the exporter use. Any other term is a 400. */
const TERMS: [RegExp, (file: FakeFile, values: string[]) => boolean][] = [
  [/^trashed *= *(true|false)/, (file, [value]) => `${file.trashed}` === value],
  [
    new RegExp(`^mimeType *= *${QUOTED}`),
    (_, [mimeType]) => mimeType === SPREADSHEET_MIME_TYPE,
  ],
  [
    new RegExp(`^name contains ${QUOTED}`),
    (file, [wordPrefix]) =>
      ` ${file.name.toLowerCase()}`.includes(` ${wordPrefix.toLowerCase()}`),
  ],
  [
    new RegExp(
      `^properties has { *key *= *${QUOTED} and value *= *${QUOTED} *}`,
    ),
    (file, [key, value]) => file.properties[key] === value,
  ],
];

/** Parses the `q` parameter of `files.list`: terms joined by `and`, `or` and parentheses. */
export function parseDriveQuery(query: string): FilePredicate {
  const syntaxError = createBadRequestError(`Invalid Value: q=${query}`);
  let remainder = query.trim();

  function consumeToken(pattern: RegExp): string[] | null {
    const match = pattern.exec(remainder);
    if (match === null) {
      return null;
    }
    remainder = remainder.slice(match[0].length).trimStart();
    return match.slice(1).map(value => value.replace(/\\(.)/g, '$1'));
  }

  function parseTerm(): FilePredicate {
    if (consumeToken(/^\(/)) {
      return parseDisjunction(/^\)/);
    }
    for (const [pattern, matchesFile] of TERMS) {
      const values = consumeToken(pattern);
      if (values) {
        return file => matchesFile(file, values);
      }
    }
    throw syntaxError;
  }

  function parseConjunction(): FilePredicate {
    const predicates = [parseTerm()];
    while (consumeToken(/^and\b/)) {
      predicates.push(parseTerm());
    }
    return file => predicates.every(predicate => predicate(file));
  }

  function parseDisjunction(terminator: RegExp): FilePredicate {
    const predicates = [parseConjunction()];
    while (consumeToken(/^or\b/)) {
      predicates.push(parseConjunction());
    }
    if (!consumeToken(terminator)) {
      throw syntaxError;
    }
    return file => predicates.some(predicate => predicate(file));
  }

  return remainder === '' ? () => true : parseDisjunction(/^$/);
}
