import type { Paise } from '@lekhapal/workbook';
import { isCashOrBankRole } from './ledgerRoles';
import { MAIN_LEDGER_SIGNS } from './mainLedger';
import { sumBy } from './money';
import {
  getLedgerPostings,
  type LedgerPosting,
  type VoucherDetail,
} from './voucherDetail';

export interface MoneyTransfer {
  /** The ledgers paid or received from, and deductions such as TDS. */
  accounts: LedgerPosting[];
  /** The names of the cash and bank ledgers. */
  throughNames: string[];
  /** The money that moved, after deductions. */
  amount: Paise;
}

/** Returns null unless `voucher` is a payment or receipt in which money moved in its usual direction. */
export function getMoneyTransfer({
  type,
  entries,
}: VoucherDetail): MoneyTransfer | null {
  if (type !== 'payment' && type !== 'receipt') {
    return null;
  }
  const postings = getLedgerPostings(entries);
  const accounts = postings.filter(({ role }) => !isCashOrBankRole(role));
  const amount =
    sumBy(accounts, account => account.amount) * MAIN_LEDGER_SIGNS[type];
  const throughNames = postings
    .filter(({ role }) => isCashOrBankRole(role))
    .map(({ name }) => name);
  return amount > 0 ? { accounts, throughNames, amount } : null;
}
