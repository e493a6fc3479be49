import { LIMITS } from '@lekhapal/workbook';
import { groupDigits } from '../../../src/accounting/money';
import { ExportError } from '../exportError';

export const BOOKS_FROM_HINT =
  'Export fewer years: give the first day of a later financial year with --books-from.';

export function checkVoucherCount(voucherCount: number): void {
  if (voucherCount > LIMITS.voucherCount) {
    throw new ExportError(
      'invalidData',
      `The books have more than ${groupDigits(String(LIMITS.voucherCount))} vouchers, which is Lekhapal's limit. ${BOOKS_FROM_HINT}`,
    );
  }
}
