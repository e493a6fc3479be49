import type { VoucherType } from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';
import type { ScreenMap } from '../routes';

export type BooksRoutes = {
  Home: undefined;
  DayBook: { period?: Period; voucherType?: VoucherType; ledgerId?: string };
  CashBankBook: { period?: Period };
  Register: { kind: 'sales' | 'purchase'; period?: Period };
};

export const booksScreens: ScreenMap = {};
