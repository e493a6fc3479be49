import { join } from 'node:path';
import type { Paise } from '@lekhapal/workbook';
import type { Period } from '../../../src/accounting/periods';
import { getCompanyYear } from '../conversion/company';
import { createConversionContext } from '../conversion/context';
import { loadExportedVouchers } from '../conversion/voucherMonths';
import { readStateFile, writePrivateFile } from '../privateFiles';
import type { CompanyRecords, VoucherRecord } from '../records/types';
import { IncompleteResponseError } from './client';
import { containsDate } from './periods';

interface ReadSummary {
  voucherIds: string[];
  /** The ledgers whose entries do not add up to a balance that Tally gave. */
  differingLedgerNames: string[];
}

/** A missing voucher changes at least two ledgers. One alone is Profit & Loss A/c or a revaluation. */
const MIN_DIFFERING_LEDGER_COUNT = 2;

/** Each ledger's total over `period`, by name. */
interface LedgerTotals {
  period: Period;
  amounts: Map<string, Paise>;
}

/** For each balance date, starts a total over all years and, for income and expense, one over its own year. */
function createOpeningTotals({
  company,
  booksFrom,
  masters,
  balances,
}: CompanyRecords): LedgerTotals[] {
  return [...new Set(balances.ledgers.map(row => row.date))].flatMap(to =>
    [booksFrom, getCompanyYear(company, to).from].map(from => ({
      period: { from, to },
      amounts: new Map(
        masters.ledgers.map(({ name, openingBalance = 0 }) => [
          name,
          from <= booksFrom ? openingBalance : 0,
        ]),
      ),
    })),
  );
}

function postVoucher(
  { date, entries }: VoucherRecord,
  { period, amounts }: LedgerTotals,
): void {
  if (containsDate(period, date)) {
    entries.forEach(({ ledgerName, amount }) =>
      amounts.set(ledgerName, (amounts.get(ledgerName) ?? 0) + amount),
    );
  }
}

function summarizeRead(records: CompanyRecords): ReadSummary {
  const context = createConversionContext(records.masters);
  const allTotals = createOpeningTotals(records);
  const voucherIds: string[] = [];
  for (const loadMonth of records.voucherMonths) {
    for (const { record, voucherClass } of loadExportedVouchers(
      loadMonth,
      context,
    )) {
      if (voucherClass.type !== 'stock') {
        voucherIds.push(record.id);
        allTotals.forEach(totals => postVoucher(record, totals));
      }
    }
  }
  const differingRows = records.balances.ledgers.filter(
    ({ name, date, amount }) =>
      !allTotals.some(
        ({ period, amounts }) =>
          period.to === date && amounts.get(name) === amount,
      ),
  );
  return {
    voucherIds,
    differingLedgerNames: [...new Set(differingRows.map(row => row.name))],
  };
}

function hasUnconfirmedDeletions(
  previous: ReadSummary,
  current: ReadSummary,
): boolean {
  const currentIds = new Set(current.voucherIds);
  const previousNames = new Set(previous.differingLedgerNames);
  const newNames = current.differingLedgerNames.filter(
    name => !previousNames.has(name),
  );
  return (
    newNames.length >= MIN_DIFFERING_LEDGER_COUNT &&
    previous.voucherIds.some(id => !currentIds.has(id))
  );
}

/**
 * A voucher that both the list and the full response lack looks deleted. A real deletion also changes
 * Tally's balances, so throw if vouchers are gone and ledgers that agreed with those balances no longer do.
 */
export async function checkDeletions(
  cacheDirectory: string,
  records: CompanyRecords,
  acceptsDeletions: boolean,
): Promise<void> {
  const path = join(cacheDirectory, 'last-read.json');
  const previous = await readStateFile<ReadSummary>(path);
  const current = summarizeRead(records);
  if (
    previous &&
    !acceptsDeletions &&
    hasUnconfirmedDeletions(previous, current)
  ) {
    throw new IncompleteResponseError(
      'vouchers: some are gone, but its balances still include them (--replace exports anyway)',
    );
  }
  await writePrivateFile(path, JSON.stringify(current));
}
