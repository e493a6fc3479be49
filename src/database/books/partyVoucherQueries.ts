import type { EpochDay } from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';
import type { SqlReader } from '../../platform/sqlite';
import { selectRows, sql } from '../sqlFragment';

export interface PartyVoucherFilter {
  ledgerId: string;
  period: Period;
  isLatestOnly: boolean;
}

interface PartyVoucherRow {
  voucherId: string;
  date: EpochDay;
}

/**
 * Returns the sales that debit the party or the receipts that credit it, oldest first. A sale that
 * credits a transporter or a broker is not that party's bill. A cancelled voucher has no entries.
 */
export async function selectPartyVouchers(
  reader: SqlReader,
  type: 'sales' | 'receipt',
  { ledgerId, period, isLatestOnly }: PartyVoucherFilter,
): Promise<PartyVoucherRow[]> {
  const rows = await selectRows<PartyVoucherRow>(
    reader,
    sql`SELECT DISTINCT voucher.voucher_id AS voucherId, entry.date AS date
    FROM ledgers AS party
    CROSS JOIN entries AS entry USING (ledger_key)
    CROSS JOIN vouchers AS voucher USING (voucher_key)
    WHERE party.ledger_id = ${ledgerId} AND entry.date BETWEEN ${period.from} AND ${period.to}
      AND voucher.type = ${type} AND ${type === 'sales' ? sql`entry.amount > 0` : sql`entry.amount < 0`}
    ORDER BY entry.date DESC, voucher.number_order DESC, voucher.voucher_id DESC
    ${isLatestOnly ? sql`LIMIT 1` : sql``}`,
  );
  return rows.reverse();
}
