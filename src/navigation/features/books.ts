import type { VoucherType } from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';
import { CashBankBookScreen } from '../../screens/books/CashBankBookScreen';
import { DayBookScreen } from '../../screens/books/DayBookScreen';
import { RegisterScreen } from '../../screens/books/RegisterScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import type { ScreenMap } from '../routes';

type VoucherListParameters = {
  period?: Period;
  voucherType?: VoucherType;
  ledgerId?: string;
};

export type BooksRoutes = {
  Home: undefined;
  DayBook: VoucherListParameters;
  CashBankBook: { period?: Period };
  Register: VoucherListParameters & { kind: 'sales' | 'purchase' };
};

export const booksScreens: ScreenMap = {
  Home: HomeScreen,
  DayBook: DayBookScreen,
  CashBankBook: CashBankBookScreen,
  Register: RegisterScreen,
};
