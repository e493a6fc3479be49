import { join } from 'node:path';
import type { EpochDay, Paise } from '@lekhapal/workbook';
import { getCompanyYear } from '../conversion/company';
import { createConversionContext } from '../conversion/context';
import { findVoucherClass } from '../conversion/voucherClasses';
import { readStateFile, writePrivateFile } from '../files/privateFiles';
import type { CompanyRecords, VoucherRecord } from '../records/types';
import { IncompleteResponseError } from './client';

interface ReadSummary {
  voucherIds: string[];
  /** The ledgers whose entries do not add up to a balance that Tally gave. */
  differingLedgerNames: string[];
}

/** A lost voucher moves at least two ledgers. One alone is Profit & Loss A/c or a revaluation. */
const MIN_DIFFERING_LEDGER_COUNT = 2;

function listPostingVouchers({
  masters,
  vouchers,
}: CompanyRecords): VoucherRecord[] {
  const context = createConversionContext(masters);
  return vouchers.filter(voucher => {
    const voucherClass = findVoucherClass(voucher, context);
    return voucherClass && voucherClass.type !== 'stock';
  });
}

/** Sums by ledger name from `from` to `to`. The opening balances count as entries on `booksFrom`. */
function sumLedgers(
  { masters, booksFrom }: CompanyRecords,
  vouchers: VoucherRecord[],
  from: EpochDay,
  to: EpochDay,
): Map<string, Paise> {
  const sums = new Map(
    masters.ledgers.map(({ name, openingBalance = 0 }) => [
      name,
      from <= booksFrom ? openingBalance : 0,
    ]),
  );
  for (const { entries } of vouchers.filter(
    ({ date }) => date >= from && date <= to,
  )) {
    entries.forEach(({ ledgerName, amount }) =>
      sums.set(ledgerName, (sums.get(ledgerName) ?? 0) + amount),
    );
  }
  return sums;
}

/** A balance agrees if it equals the sum of all years or, as for income and expense, of its own year. */
function findDifferingLedgerNames(records: CompanyRecords): string[] {
  const { company, booksFrom, balances } = records;
  const vouchers = listPostingVouchers(records);
  const names = [...new Set(balances.ledgers.map(row => row.date))].flatMap(
    date => {
      const candidateSums = [booksFrom, getCompanyYear(company, date).from].map(
        from => sumLedgers(records, vouchers, from, date),
      );
      return balances.ledgers
        .filter(
          row =>
            row.date === date &&
            candidateSums.every(sums => sums.get(row.name) !== row.amount),
        )
        .map(row => row.name);
    },
  );
  return [...new Set(names)];
}

function hasLostVouchers(previous: ReadSummary, current: ReadSummary): boolean {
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
export async function verifyDeletions(
  cacheDirectory: string,
  records: CompanyRecords,
  acceptsDeletions: boolean,
): Promise<void> {
  const path = join(cacheDirectory, 'last-read.json');
  const previous = await readStateFile<ReadSummary>(path);
  const current = {
    voucherIds: records.vouchers.map(voucher => voucher.id),
    differingLedgerNames: findDifferingLedgerNames(records),
  };
  if (previous && !acceptsDeletions && hasLostVouchers(previous, current)) {
    throw new IncompleteResponseError(
      'vouchers: some are gone, but its balances still include them (--replace exports anyway)',
    );
  }
  await writePrivateFile(path, JSON.stringify(current));
}
