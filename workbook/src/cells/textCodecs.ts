import { normalizeName } from '../normalizeName';
import { CellError, type CellCodec, type FilledCell } from './codec';

/** A spreadsheet keeps 15 significant digits, so a number this large has lost digits. */
const MIN_IMPRECISE_NUMBER = 1e15;

const TRUE_PATTERN = /^(true|yes|y|1)$/i;
const FALSE_PATTERN = /^(false|no|n|0)$/i;

function parseText(cell: FilledCell): string {
  if (typeof cell === 'string') {
    return cell;
  }
  if (typeof cell === 'number' && Math.abs(cell) >= MIN_IMPRECISE_NUMBER) {
    throw new CellError({ code: 'impreciseDigits' });
  }
  return String(cell);
}

export const textCodec: CellCodec<string> = {
  parse: parseText,
  format: value => value,
};

/** An HSN code has an even number of digits, which restores the zero that a numeric cell drops from `0902`. */
export const hsnCodec: CellCodec<string> = {
  parse(cell) {
    const text = parseText(cell);
    return Number.isInteger(cell) && text.length % 2 === 1 ? `0${text}` : text;
  },
  format: value => value,
};

export const booleanCodec: CellCodec<boolean> = {
  parse(cell) {
    const text = String(cell);
    if (!TRUE_PATTERN.test(text) && !FALSE_PATTERN.test(text)) {
      throw new CellError({ code: 'invalidBoolean' });
    }
    return TRUE_PATTERN.test(text);
  },
  format: value => value,
};

export function createEnumCodec<Choice extends string>(
  choices: readonly Choice[],
): CellCodec<Choice> {
  const choicesByName = new Map<FilledCell, Choice>(
    choices.map(choice => [normalizeName(choice), choice]),
  );
  return {
    parse(cell) {
      const choice =
        choicesByName.get(cell) ??
        choicesByName.get(normalizeName(String(cell)));
      if (choice === undefined) {
        throw new CellError({ code: 'invalidChoice', choices });
      }
      return choice;
    },
    format: value => value,
  };
}
