import { sumBy } from '../../accounting/money';
import type { LedgerPeriodBalance } from '../../database/books/balanceQueries';
import type { CompanyContext } from '../companyContext';
import { getLedgerBalances } from '../financial/ledgerBalances';
import type { ReportRequest } from '../reports/reportRequest';

export type CashMovement = Pick<
  LedgerPeriodBalance,
  'openingBalance' | 'debitTotal' | 'creditTotal' | 'closingBalance'
>;

export interface CashBankBook {
  /** Cash ledgers, then bank ledgers with overdrafts, each by name. */
  accounts: LedgerPeriodBalance[];
  total: CashMovement;
}

export async function getCashBankBook(
  company: CompanyContext,
  { period, searchText }: ReportRequest,
): Promise<CashBankBook> {
  const ledgers = await getLedgerBalances(company, period, {
    roles: ['cash', 'bank'],
    searchText,
  });
  return {
    accounts: [
      ...ledgers.filter(({ role }) => role === 'cash'),
      ...ledgers.filter(({ role }) => role === 'bank'),
    ],
    total: {
      openingBalance: sumBy(ledgers, ledger => ledger.openingBalance),
      debitTotal: sumBy(ledgers, ledger => ledger.debitTotal),
      creditTotal: sumBy(ledgers, ledger => ledger.creditTotal),
      closingBalance: sumBy(ledgers, ledger => ledger.closingBalance),
    },
  };
}
