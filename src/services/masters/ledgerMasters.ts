import type { Paise } from '@lekhapal/workbook';
import {
  type LedgerMasterFilter,
  type LedgerMasterRow,
  type RowRange,
  selectLedgerMaster,
  selectLedgerMasters,
} from '../../database/books/masterQueries';
import type { CompanyContext } from '../companyContext';
import {
  createLedgerContact,
  getMobileOverrides,
  type LedgerContact,
} from '../contacts/ledgerContact';
import { getLedgerBalances } from '../financial/ledgerBalances';
import type { Page } from '../page';
import {
  ALL_ROWS,
  createOffsetPage,
  getPageRange,
} from '../reports/offsetPage';

export type LedgerMaster = LedgerMasterRow & LedgerContact;

export interface LedgerDetails extends LedgerMaster {
  /** As of today. */
  closingBalance: Paise;
}

async function getLedgerRange(
  company: CompanyContext,
  filter: LedgerMasterFilter,
  range: RowRange,
): Promise<Page<LedgerMaster, number>> {
  const overrides = await getMobileOverrides(company);
  // Overrides are in another database. Reading one more row for each keeps the page full.
  const limit = range.limit + (filter.withoutMobileOnly ? overrides.size : 0);
  const extendedRange = { ...range, limit };
  const { rows, nextCursor } = createOffsetPage(
    await company.books.read(reader =>
      selectLedgerMasters(reader, filter, extendedRange),
    ),
    extendedRange,
  );
  return {
    rows: rows
      .filter(row => !(filter.withoutMobileOnly && overrides.has(row.ledgerId)))
      .map(row => ({ ...row, ...createLedgerContact(row, overrides) })),
    nextCursor,
  };
}

/** Returns ledgers by name. The search covers the name, the group and the GSTIN. */
export function getLedgerPage(
  company: CompanyContext,
  filter: LedgerMasterFilter,
  cursor: number | null,
): Promise<Page<LedgerMaster, number>> {
  return getLedgerRange(company, filter, getPageRange(cursor));
}

export async function getAllLedgers(
  company: CompanyContext,
  filter: LedgerMasterFilter,
): Promise<LedgerMaster[]> {
  const page = await getLedgerRange(company, filter, ALL_ROWS);
  return page.rows;
}

/** Returns null if the company has no ledger with `ledgerId`. */
export async function getLedgerDetails(
  company: CompanyContext,
  ledgerId: string,
): Promise<LedgerDetails | null> {
  const today = company.account.runtime.getToday();
  const overrides = await getMobileOverrides(company);
  const ledger = await company.books.read(reader =>
    selectLedgerMaster(reader, ledgerId),
  );
  const [balance] = await getLedgerBalances(
    company,
    { from: today, to: today },
    { ledgerId },
  );
  if (!ledger || !balance) {
    return null;
  }
  return {
    ...ledger,
    ...createLedgerContact(ledger, overrides),
    closingBalance: balance.closingBalance,
  };
}
