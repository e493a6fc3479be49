export const POS_TABLES = [
  // `status` is draft, saved or cancelled. A draft has the number '', and the date of its last change.
  // The `tally_*` columns identify the voucher as which the bill was entered in Tally.
  // `details` is the `BillDetails`, and `line_amounts` the `TaxedAmounts` of its lines, as JSON.
  // AUTOINCREMENT keeps a queued share of a deleted bill from referring to a later one.
  `CREATE TABLE pos_bills (
    bill_id INTEGER PRIMARY KEY AUTOINCREMENT,
    company_id TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'draft',
    date INTEGER NOT NULL,
    number TEXT NOT NULL DEFAULT '',
    number_order TEXT NOT NULL DEFAULT '',
    tally_workbook_id TEXT,
    tally_voucher_id TEXT,
    party_ledger_id TEXT,
    customer_name TEXT,
    mobile_number TEXT NOT NULL,
    payment_mode TEXT NOT NULL,
    total_amount INTEGER NOT NULL,
    taxable_amount INTEGER NOT NULL,
    cgst_amount INTEGER NOT NULL,
    sgst_amount INTEGER NOT NULL,
    igst_amount INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    details TEXT NOT NULL,
    line_amounts TEXT NOT NULL
  )`,

  // It covers the sums of Home, the Sales register and the bill list, which therefore read no JSON.
  `CREATE INDEX pos_bills_by_date ON pos_bills (
    company_id, date, number_order, status, tally_voucher_id, party_ledger_id, payment_mode,
    total_amount, taxable_amount, cgst_amount, sgst_amount, igst_amount
  )`,

  // The last serial number issued under each prefix. Deleting a bill does not lower it.
  `CREATE TABLE pos_number_series (
    company_id TEXT NOT NULL,
    prefix TEXT NOT NULL,
    last_serial INTEGER NOT NULL,
    PRIMARY KEY (company_id, prefix)
  ) WITHOUT ROWID`,
];
