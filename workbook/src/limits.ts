import { WorkbookError, type WorkbookIssueCode } from './issues';
import { classifySheetTitle, type SheetKind } from './sheets/titles';

/** The largest company that the app accepts. */
export const LIMITS = {
  voucherCount: 300_000,
  ledgerCount: 50_000,
  itemCount: 50_000,
  /** Applies to a voucher's entries and to its inventory lines separately. */
  voucherLineCount: 5_000,
  groupDepth: 32,
} as const;

const ROW_LIMITS: Partial<
  Record<SheetKind, { code: WorkbookIssueCode; limit: number }>
> = {
  Vouchers: { code: 'tooManyVouchers', limit: LIMITS.voucherCount },
  Ledgers: { code: 'tooManyLedgers', limit: LIMITS.ledgerCount },
  StockItems: { code: 'tooManyItems', limit: LIMITS.itemCount },
};

/** Throws a `WorkbookError` if a company cannot have `rowCount` data rows of `kind`. */
export function assertRowCountWithinLimit(
  kind: SheetKind,
  rowCount: number,
): void {
  const rowLimit = ROW_LIMITS[kind];
  if (rowLimit && rowCount > rowLimit.limit) {
    throw new WorkbookError([rowLimit]);
  }
}

/** Refuses an oversized company before its rows are downloaded. `rowCount` includes the header. */
export function assertGridSizesWithinLimits(
  grids: readonly { title: string; rowCount: number }[],
): void {
  const rowCountsByKind = new Map<SheetKind, number>();
  for (const { title, rowCount } of grids) {
    const kind = classifySheetTitle(title)?.kind;
    if (kind) {
      const totalRowCount = (rowCountsByKind.get(kind) ?? 0) + rowCount - 1;
      assertRowCountWithinLimit(kind, totalRowCount);
      rowCountsByKind.set(kind, totalRowCount);
    }
  }
}
