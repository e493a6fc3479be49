import type { EpochDay, Paise } from '@lekhapal/workbook';
import {
  type ComparisonCoverage,
  type QuantityDifference,
  selectComparisonCoverage,
  selectQuantityDifferences,
  selectTallyBalanceDates,
  selectTallyLedgerBalances,
} from '../../database/books/sync/comparisonQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { readLedgerBalances } from '../financial/ledgerBalances';

export type TallyDifference =
  | {
      kind: 'ledger';
      date: EpochDay;
      name: string;
      balance: Paise;
      tallyBalance: Paise;
    }
  | ({ kind: 'item'; date: EpochDay } & QuantityDifference);

export interface TallyComparison extends ComparisonCoverage {
  /** Latest date first. */
  differences: TallyDifference[];
}

async function readLedgerDifferences(
  reader: SqlReader,
  date: EpochDay,
): Promise<TallyDifference[]> {
  const tallyRows = await selectTallyLedgerBalances(reader, date);
  if (tallyRows.length === 0) {
    return [];
  }
  const tallyBalances = new Map(
    tallyRows.map(row => [row.ledgerId, row.amount]),
  );
  const ledgers = await readLedgerBalances(
    reader,
    { from: date, to: date },
    {},
  );
  return ledgers.flatMap(({ ledgerId, name, closingBalance: balance }) => {
    const tallyBalance = tallyBalances.get(ledgerId);
    return tallyBalance === undefined || tallyBalance === balance
      ? []
      : { kind: 'ledger', date, name, balance, tallyBalance };
  });
}

async function readItemDifferences(
  reader: SqlReader,
  date: EpochDay,
): Promise<TallyDifference[]> {
  const rows = await selectQuantityDifferences(reader, date);
  return rows.map(row => ({ kind: 'item', date, ...row }));
}

/** Compares the balances and quantities that the reports show with Tally's own in the workbook. */
export function compareWithTally(
  company: CompanyContext,
): Promise<TallyComparison> {
  return company.books.read(async reader => {
    let differences: TallyDifference[] = [];
    for (const date of await selectTallyBalanceDates(reader)) {
      differences = differences.concat(
        await readLedgerDifferences(reader, date),
        await readItemDifferences(reader, date),
      );
    }
    return { ...(await selectComparisonCoverage(reader)), differences };
  });
}
