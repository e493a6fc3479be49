import { groupBy } from '../../accounting/groupBy';
import type { OpenBill } from '../../accounting/openBills';
import type { SqlReader } from '../../platform/sqlite';
import { selectRows, sql } from '../sqlFragment';
import {
  computeOpenBills,
  type PartyBills,
  splitIntoBatches,
} from './openBillComputation';
import {
  buildPartyCondition,
  buildSideCondition,
  type PartyScope,
  selectParties,
} from './partyQueries';

const NO_LIMIT = -1;

async function selectStoredBills(
  reader: SqlReader,
  scope: PartyScope,
  limit: number,
): Promise<PartyBills[]> {
  const condition = sql`${buildPartyCondition(scope, 'stored')} AND ${buildSideCondition(scope)}`;
  const parties = await selectParties(reader, condition);
  const bills = await selectRows<OpenBill & { ledgerKey: number }>(
    reader,
    sql`SELECT ledger_key AS ledgerKey, reference, date, due_date AS dueDate, amount,
        voucher_id AS voucherId
      FROM open_bills
      WHERE ledger_key IN (SELECT ledger_key FROM ledgers WHERE ${condition})
      ORDER BY ledger_key, bill_index LIMIT ${limit}`,
  );
  const billsByLedger = groupBy(bills, bill => bill.ledgerKey);
  return parties.map(party => ({
    party,
    bills: billsByLedger.get(party.ledgerKey) ?? [],
  }));
}

/** Returns the open bills of the parties in `scope` that have entries after its date. */
export async function selectRecomputedBills(
  reader: SqlReader,
  scope: PartyScope,
): Promise<PartyBills[]> {
  const parties = await selectParties(
    reader,
    sql`${buildPartyCondition(scope, 'recomputed')} AND ${buildSideCondition(scope)}`,
  );
  const batchResults: PartyBills[][] = [];
  for (const batch of splitIntoBatches(parties)) {
    batchResults.push(await computeOpenBills(reader, batch, scope.asOfDate));
  }
  return batchResults.flat();
}

/** Returns every party in `scope` with its open bills, which can be none. */
export async function selectPartyBills(
  reader: SqlReader,
  scope: PartyScope,
  storedBillLimit = NO_LIMIT,
): Promise<PartyBills[]> {
  const stored = await selectStoredBills(reader, scope, storedBillLimit);
  return stored.concat(await selectRecomputedBills(reader, scope));
}
