import type { IssueDetails } from '../issues';
import type { Cell } from '../types';

/** A cell that is not empty. Text has no surrounding spaces. */
export type FilledCell = NonNullable<Cell>;

/** Converts between the cells of one kind of column and their values. */
export interface CellCodec<Value> {
  /** Throws a `CellError` if `cell` is unreadable. */
  parse(cell: FilledCell): Value;
  format(value: Value): FilledCell;
}

/** An unreadable cell. The sheet reader adds the location and the value. */
export class CellError extends Error {
  readonly details: IssueDetails;

  constructor(details: IssueDetails) {
    super(`Unreadable cell: ${details.code}`);
    this.name = 'CellError';
    this.details = details;
  }
}

/** Returns the details of a `CellError`, and rethrows any other error. */
export function getCellErrorDetails(error: unknown): IssueDetails {
  if (error instanceof CellError) {
    return error.details;
  }
  throw error;
}
