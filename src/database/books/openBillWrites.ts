import { MAX_DATE } from '../../accounting/dateLimits';
import type { SqlWriter } from '../../platform/sqlite';
import { insertRows, type SqlRow, type TableColumns } from '../insertRows';
import { buildKeyCondition, type KeySelection } from '../keyFilter';
import { createRawSql } from '../sqlFragment';
import {
  computeOpenBills,
  type PartyBills,
  splitIntoBatches,
} from './openBillComputation';
import { IS_PARTY, selectParties } from './partyQueries';

const OPEN_BILLS: TableColumns = {
  name: 'open_bills',
  columns: [
    'ledger_key',
    'bill_index',
    'date',
    'due_date',
    'amount',
    'reference',
    'voucher_id',
  ],
};

function convertToRows({ party, bills }: PartyBills): SqlRow[] {
  return bills.map((bill, billIndex) => [
    party.ledgerKey,
    billIndex,
    bill.date,
    bill.dueDate,
    bill.amount,
    bill.reference,
    bill.voucherId,
  ]);
}

/**
 * Recomputes the stored open bills of `ledgerKeys`, which can include deleted ledgers and ledgers
 * that are not parties. Call it after every other write of an import or sync.
 */
export async function rebuildOpenBills(
  writer: SqlWriter,
  ledgerKeys: KeySelection,
): Promise<void> {
  const isSelected = buildKeyCondition('ledger_key', ledgerKeys);
  await writer.execute(`DELETE FROM open_bills WHERE ${isSelected}`);
  await writer.execute(
    `DELETE FROM party_entry_statistics WHERE ${isSelected}`,
  );
  await writer.execute(
    `INSERT INTO party_entry_statistics (ledger_key, last_entry_date, entry_count)
     SELECT ledger_key, max(date), count(*) FROM entries
     WHERE ledger_key IN (SELECT ledger_key FROM ledgers WHERE ${IS_PARTY.text} AND ${isSelected})
     GROUP BY ledger_key`,
  );
  const parties = await selectParties(writer, createRawSql(isSelected));
  for (const batch of splitIntoBatches(parties)) {
    const partyBills = await computeOpenBills(writer, batch, MAX_DATE);
    await insertRows(writer, OPEN_BILLS, partyBills.flatMap(convertToRows));
  }
}
