import type { Paise } from './types';

export const MAX_ERROR_COUNT = 20;

export type WorkbookIssueCode =
  | 'invalidFile'
  | 'newerFormat'
  | 'missingSheet'
  | 'duplicateSheet'
  | 'missingColumn'
  | 'duplicateColumn'
  | 'missingKey'
  | 'missingValue'
  | 'invalidDate'
  | 'invalidAmount'
  | 'invalidNumber'
  | 'invalidWholeNumber'
  | 'invalidBoolean'
  | 'invalidChoice'
  | 'invalidRate'
  | 'ambiguousRate'
  | 'tooManyDecimals'
  | 'numberTooLarge'
  | 'totalTooLarge'
  | 'impreciseDigits'
  | 'duplicateId'
  | 'duplicateBalance'
  | 'unknownGroup'
  | 'unknownLedger'
  | 'unknownItem'
  | 'unknownVoucher'
  | 'groupCycle'
  | 'natureMismatch'
  | 'unbalancedVoucher'
  | 'tooManyVouchers'
  | 'tooManyLedgers'
  | 'tooManyItems'
  | 'tooManyLines'
  | 'groupTooDeep'
  | 'voucherWithoutEntries'
  | 'unreadableMobile'
  | 'unreadableDetails';

/** An error or a warning with its location. It is plain JSON, so it can be stored and translated later. */
export interface WorkbookIssue {
  code: WorkbookIssueCode;
  sheet?: string;
  /** One-based, as a spreadsheet shows it. */
  row?: number;
  /** The column's header. */
  column?: string;
  value?: string;
  /** The accepted values, for `invalidChoice`. */
  choices?: readonly string[];
  /** The exceeded limit. */
  limit?: number;
  /** The sum of the entries, for `unbalancedVoucher`. */
  difference?: Paise;
}

export type IssueDetails = Omit<WorkbookIssue, 'sheet' | 'row' | 'column'>;

function summarizeIssue({ code, sheet, row, column }: WorkbookIssue): string {
  return `${code} ${JSON.stringify({ sheet, row, column })}`;
}

/** The message omits cell values, so logging it reveals no accounting data. */
export class WorkbookError extends Error {
  readonly issues: WorkbookIssue[];

  constructor(issues: WorkbookIssue[]) {
    const listedIssues = issues.slice(0, MAX_ERROR_COUNT);
    super(`Invalid workbook: ${listedIssues.map(summarizeIssue).join('; ')}`);
    this.name = 'WorkbookError';
    this.issues = listedIssues;
  }
}

/** Accumulates the issues of one parse, and aborts the parse at `MAX_ERROR_COUNT` errors. */
export class IssueCollector {
  readonly warnings: WorkbookIssue[] = [];
  private readonly errors: WorkbookIssue[] = [];

  addError(issue: WorkbookIssue): void {
    this.errors.push(issue);
    if (this.errors.length >= MAX_ERROR_COUNT) {
      this.throwIfFailed();
    }
  }

  throwIfFailed(): void {
    if (this.errors.length > 0) {
      throw new WorkbookError(this.errors);
    }
  }

  /** Returns the error that ends the parse: the errors so far, then `fatalIssues`. */
  createError(fatalIssues: WorkbookIssue[]): WorkbookError {
    return new WorkbookError(this.errors.concat(fatalIssues));
  }
}

/** Returns the result of `read`, or throws a `WorkbookError` if `read` reported an error. */
export function collectIssues<Result>(
  read: (issues: IssueCollector) => Result,
): Result {
  const issues = new IssueCollector();
  const result = read(issues);
  issues.throwIfFailed();
  return result;
}
