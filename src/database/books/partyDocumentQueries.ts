import type { Paise, Quantity } from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';
import type { SqlReader } from '../../platform/sqlite';
import {
  selectFirstRow,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { IS_PARTY } from './partyQueries';

export interface PartyDetails {
  ledgerId: string;
  name: string;
  address: string | null;
  state: string | null;
  gstin: string | null;
  pan: string | null;
}

export interface BoughtItem {
  name: string;
  unit: string | null;
  invoiceCount: number;
  quantity: Quantity;
  amount: Paise;
}

const OTHER_PARTY_ENTRIES = sql`SELECT 1 FROM entries AS other CROSS JOIN ledgers USING (ledger_key)
  WHERE other.voucher_key = entry.voucher_key AND other.ledger_key <> party.ledger_key
    AND ${IS_PARTY}`;

/** The FROM and WHERE clauses for each `entry` of `party` in `period`, with its `voucher`. */
function buildPartyVoucherSource(
  ledgerId: string,
  period: Period,
): SqlFragment {
  return sql`FROM ledgers AS party
    CROSS JOIN entries AS entry USING (ledger_key)
    CROSS JOIN vouchers AS voucher USING (voucher_key)
    WHERE party.ledger_id = ${ledgerId} AND entry.date BETWEEN ${period.from} AND ${period.to}`;
}

/** Returns null unless `ledgerId` is a debtor or creditor. */
export function selectPartyDetails(
  reader: SqlReader,
  ledgerId: string,
): Promise<PartyDetails | null> {
  return selectFirstRow(
    reader,
    sql`SELECT ledger_id AS ledgerId, name, address, state, gstin, pan FROM ledgers
    WHERE ledger_id = ${ledgerId} AND ${IS_PARTY}`,
  );
}

/** Sums the sales vouchers on which the party is the only buyer. The largest amount is first. */
export function selectBoughtItems(
  reader: SqlReader,
  ledgerId: string,
  period: Period,
): Promise<BoughtItem[]> {
  return selectRows(
    reader,
    sql`SELECT item.name, item.unit, count(DISTINCT line.voucher_key) AS invoiceCount,
      sum(line.quantity) AS quantity, sum(line.amount) AS amount
    FROM (
      SELECT DISTINCT entry.voucher_key
      ${buildPartyVoucherSource(ledgerId, period)}
        AND voucher.type = 'sales' AND voucher.main_ledger_key = party.ledger_key
        AND NOT EXISTS (${OTHER_PARTY_ENTRIES} AND other.amount > 0)
    ) AS sale
    CROSS JOIN inventory_lines AS line USING (voucher_key)
    CROSS JOIN stock_items AS item USING (item_key)
    GROUP BY item.item_key ORDER BY sum(line.amount) DESC, item.name`,
  );
}

/** Leaves out the vouchers that have another party, because their narrations can describe it. */
export async function selectPartyNarrations(
  reader: SqlReader,
  ledgerId: string,
  period: Period,
): Promise<Map<string, string>> {
  const rows = await selectRows<{ voucherId: string; narration: string }>(
    reader,
    sql`SELECT voucher.voucher_id AS voucherId, voucher.narration
    ${buildPartyVoucherSource(ledgerId, period)}
      AND voucher.narration IS NOT NULL AND NOT EXISTS (${OTHER_PARTY_ENTRIES})`,
  );
  return new Map(rows.map(row => [row.voucherId, row.narration]));
}
