import type { EpochDay } from '@lekhapal/workbook';
import { groupBy } from '../../accounting/groupBy';
import {
  type BillAllocation,
  getOpenBills,
  type OpenBill,
} from '../../accounting/openBills';
import type { SqlReader } from '../../platform/sqlite';
import { buildKeyCondition } from '../keyFilter';
import { selectCompany } from './companyQueries';
import type { PartyRecord } from './partyQueries';

export interface PartyBills {
  party: PartyRecord;
  /** Oldest first. */
  bills: OpenBill[];
}

type AllocationRow = BillAllocation & { ledgerKey: number };

/** Bounds the rows in memory at once. A party with more entries forms a batch of its own. */
const MAX_BATCH_ENTRY_COUNT = 10_000;

export function splitIntoBatches(
  parties: readonly PartyRecord[],
): PartyRecord[][] {
  const batches: PartyRecord[][] = [];
  let batchEntryCount = Infinity;
  for (const party of parties) {
    if (batchEntryCount + party.entryCount > MAX_BATCH_ENTRY_COUNT) {
      batches.push([]);
      batchEntryCount = 0;
    }
    batches[batches.length - 1].push(party);
    batchEntryCount += party.entryCount;
  }
  return batches;
}

async function selectOpeningBills(
  reader: SqlReader,
  ledgerKeys: number[],
): Promise<Map<number, BillAllocation[]>> {
  const rows = await reader.query<AllocationRow>(
    `SELECT ledger_key AS ledgerKey, bill_ref AS billRef, date, due_date AS dueDate, amount,
       NULL AS voucherId, NULL AS voucherNumber
     FROM opening_bills
     WHERE ${buildKeyCondition('ledger_key', ledgerKeys)}
     ORDER BY date, length(bill_ref), bill_ref, due_date`,
  );
  return groupBy(rows, row => row.ledgerKey);
}

/** Leaves out the entries of settled references, which are most rows and affect no open bill. */
async function selectUnsettledEntries(
  reader: SqlReader,
  ledgerKeys: number[],
  asOfDate: EpochDay,
): Promise<Map<number, BillAllocation[]>> {
  const isInScope = `${buildKeyCondition('ledger_key', ledgerKeys)} AND entries.date <= ?`;
  const rows = await reader.query<AllocationRow>(
    `SELECT ledger_key AS ledgerKey, bill_ref AS billRef, entries.date AS date,
       due_date AS dueDate, amount, voucher_id AS voucherId, number AS voucherNumber
     FROM entries CROSS JOIN vouchers USING (voucher_key)
     WHERE ${isInScope} AND (bill_ref IS NULL OR (ledger_key, bill_ref) IN (
       SELECT ledger_key, bill_ref FROM entries
       WHERE ${isInScope} AND bill_ref IS NOT NULL
       GROUP BY ledger_key, bill_ref HAVING sum(amount) <> 0
     ))
     ORDER BY ledger_key, entries.date, number_order, voucher_id, line_index`,
    [asOfDate, asOfDate],
  );
  return groupBy(rows, row => row.ledgerKey);
}

/** Applies FIFO to the entries of one batch from `splitIntoBatches`. */
export async function computeOpenBills(
  reader: SqlReader,
  batch: readonly PartyRecord[],
  asOfDate: EpochDay,
): Promise<PartyBills[]> {
  const ledgerKeys = batch.map(party => party.ledgerKey);
  const { booksFrom } = await selectCompany(reader);
  const openingBills = await selectOpeningBills(reader, ledgerKeys);
  const entries = await selectUnsettledEntries(reader, ledgerKeys, asOfDate);
  return batch.map(party => ({
    party,
    bills: getOpenBills({
      booksFrom,
      openingBalance: party.openingBalance,
      creditDays: party.creditDays,
      openingBills: openingBills.get(party.ledgerKey) ?? [],
      entries: entries.get(party.ledgerKey) ?? [],
    }),
  }));
}
