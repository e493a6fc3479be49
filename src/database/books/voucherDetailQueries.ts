import type {
  MainLedger,
  VoucherDetail,
  VoucherEntry,
  VoucherItem,
} from '../../accounting/voucherDetail';
import type { VoucherTotals } from '../../accounting/voucherTotals';
import type { SqlReader } from '../../platform/sqlite';
import { IS_PARTY, IS_VISIBLE_TO_PARTIES } from './partyQueries';

interface VoucherRow
  extends
    Pick<
      VoucherDetail,
      | 'number'
      | 'type'
      | 'typeName'
      | 'date'
      | 'reference'
      | 'narration'
      | 'namedPartyId'
    >,
    Omit<VoucherTotals, 'mainLedgerId'> {
  voucherKey: number;
  cancelled: 0 | 1;
  printDetailsJson: string;
}

async function selectMainLedger(
  reader: SqlReader,
  voucherKey: number,
): Promise<MainLedger | null> {
  const [ledger] = await reader.query<MainLedger>(
    `SELECT ledger_id AS ledgerId, name, role, address, state, gstin
    FROM vouchers JOIN ledgers ON ledger_key = main_ledger_key
    WHERE voucher_key = ?`,
    [voucherKey],
  );
  return ledger ?? null;
}

function selectEntries(
  reader: SqlReader,
  voucherKey: number,
): Promise<VoucherEntry[]> {
  return reader.query(
    `SELECT ledger_id AS ledgerId, name, role, tax_type AS taxType, amount,
      bill_ref AS billRef, hsn, gst_rate AS gstRate, ${IS_VISIBLE_TO_PARTIES.text} AS isVisibleToParties
    FROM entries JOIN ledgers USING (ledger_key)
    WHERE voucher_key = ? ORDER BY line_index`,
    [voucherKey],
  );
}

function selectItems(
  reader: SqlReader,
  voucherKey: number,
): Promise<VoucherItem[]> {
  return reader.query(
    `SELECT item_id AS itemId, name, description, coalesce(line.hsn, item.hsn) AS hsn,
      coalesce(line.gst_rate, item.gst_rate) AS gstRate, quantity, unit, rate,
      discount_percent AS discountPercent, amount, direction, stock_quantity AS stockQuantity
    FROM inventory_lines AS line JOIN stock_items AS item USING (item_key)
    WHERE voucher_key = ? ORDER BY line_index`,
    [voucherKey],
  );
}

export async function selectVoucherDetail(
  reader: SqlReader,
  voucherId: string,
): Promise<VoucherDetail | null> {
  const [row] = await reader.query<VoucherRow>(
    `SELECT voucher_key AS voucherKey, number, type, type_name AS typeName, date, cancelled,
      reference, narration, coalesce(details, '{}') AS printDetailsJson,
      (SELECT ledger_id FROM ledgers WHERE ledger_key = party_ledger_key AND ${IS_PARTY.text}) AS namedPartyId,
      total_amount AS totalAmount, taxable_amount AS taxableAmount, cgst_amount AS cgstAmount,
      sgst_amount AS sgstAmount, igst_amount AS igstAmount, cess_amount AS cessAmount
    FROM vouchers LEFT JOIN voucher_print_details USING (voucher_key)
    WHERE voucher_id = ?`,
    [voucherId],
  );
  if (!row) {
    return null;
  }
  const {
    voucherKey,
    number,
    type,
    typeName,
    date,
    cancelled,
    reference,
    narration,
    namedPartyId,
    printDetailsJson,
    ...amounts
  } = row;
  const mainLedger = await selectMainLedger(reader, voucherKey);
  return {
    voucherId,
    number,
    type,
    typeName,
    date,
    isCancelled: cancelled === 1,
    isExtract: false,
    reference,
    narration,
    printDetails: JSON.parse(printDetailsJson),
    namedPartyId,
    mainLedger,
    totals: { ...amounts, mainLedgerId: mainLedger?.ledgerId ?? null },
    entries: await selectEntries(reader, voucherKey),
    items: await selectItems(reader, voucherKey),
  };
}

/** Returns the recent sales voucher with the most print details, which shows the most blocks. */
export async function selectExampleInvoiceId(
  reader: SqlReader,
): Promise<string | null> {
  const [row] = await reader.query<{ voucherId: string }>(
    `SELECT voucher_id AS voucherId
    FROM (
      SELECT voucher_key, voucher_id, date FROM vouchers
      WHERE type = 'sales' AND cancelled = 0 ORDER BY date DESC LIMIT 50
    ) LEFT JOIN voucher_print_details USING (voucher_key)
    ORDER BY length(details) DESC, date DESC LIMIT 1`,
  );
  return row?.voucherId ?? null;
}
