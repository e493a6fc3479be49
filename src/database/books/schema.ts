/**
 * The tables of one workbook's database.
 *
 * A `*_id` column holds the workbook's stable id. A `*_key` column holds a row id that is valid in
 * this file only. Dates are epoch days, amounts are paise with debit positive, and quantities are
 * scaled by `QUANTITY_SCALE`.
 */
export const BOOKS_TABLES = [
  // One row. `details` is the `Company` as JSON.
  `CREATE TABLE company (details TEXT NOT NULL)`,

  // One row. `details` is the `SyncCheckpoint` as JSON.
  `CREATE TABLE sync_checkpoint (details TEXT NOT NULL)`,

  `CREATE TABLE ledger_groups (
    group_key INTEGER PRIMARY KEY,
    group_id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    parent_key INTEGER,
    nature TEXT NOT NULL,
    reserved_name TEXT NOT NULL,
    affects_gross_profit INTEGER NOT NULL
  )`,

  // `role` is a `LedgerRole`. Exactly one ledger has the role `profitAndLoss`, and it has no group.
  // `mobile_numbers` holds E.164 numbers separated by commas, or ''.
  `CREATE TABLE ledgers (
    ledger_key INTEGER PRIMARY KEY,
    ledger_id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    group_key INTEGER,
    role TEXT NOT NULL,
    nature TEXT NOT NULL,
    opening_balance INTEGER NOT NULL,
    credit_days INTEGER,
    tax_type TEXT,
    mobile_numbers TEXT NOT NULL,
    gstin TEXT,
    address TEXT,
    state TEXT,
    pan TEXT
  )`,

  `CREATE TABLE stock_groups (name TEXT PRIMARY KEY, parent_name TEXT)`,

  `CREATE TABLE stock_items (
    item_key INTEGER PRIMARY KEY,
    item_id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    group_name TEXT,
    unit TEXT,
    hsn TEXT,
    gst_rate REAL,
    opening_quantity INTEGER NOT NULL,
    opening_value INTEGER NOT NULL
  )`,

  `CREATE TABLE opening_bills (
    ledger_key INTEGER NOT NULL,
    bill_ref TEXT NOT NULL,
    date INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    due_date INTEGER
  )`,

  // Vouchers are ordered by (date, number_order, voucher_id); `number_order` sorts 2 before 10.
  // The columns from `main_ledger_key` to `cess_amount` store the result of `getVoucherTotals`.
  // A cancelled voucher has zero amounts, no entries and no inventory lines.
  `CREATE TABLE vouchers (
    voucher_key INTEGER PRIMARY KEY,
    voucher_id TEXT NOT NULL,
    partition_name TEXT NOT NULL,
    row_hash INTEGER NOT NULL,
    date INTEGER NOT NULL,
    number TEXT NOT NULL,
    number_order TEXT NOT NULL,
    type TEXT NOT NULL,
    type_name TEXT,
    cancelled INTEGER NOT NULL,
    party_ledger_key INTEGER,
    main_ledger_key INTEGER,
    total_amount INTEGER NOT NULL,
    taxable_amount INTEGER NOT NULL,
    cgst_amount INTEGER NOT NULL,
    sgst_amount INTEGER NOT NULL,
    igst_amount INTEGER NOT NULL,
    cess_amount INTEGER NOT NULL,
    reference TEXT,
    narration TEXT
  )`,

  // `details` is the `VoucherPrintDetails` as JSON. A separate table keeps scans of `vouchers` short.
  `CREATE TABLE voucher_print_details (
    voucher_key INTEGER PRIMARY KEY,
    details TEXT NOT NULL
  )`,

  `CREATE TABLE entries (
    ledger_key INTEGER NOT NULL,
    date INTEGER NOT NULL,
    voucher_key INTEGER NOT NULL,
    line_index INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    bill_ref TEXT,
    due_date INTEGER,
    hsn TEXT,
    gst_rate REAL,
    PRIMARY KEY (ledger_key, date, voucher_key, line_index)
  ) WITHOUT ROWID`,

  `CREATE TABLE inventory_lines (
    item_key INTEGER NOT NULL,
    date INTEGER NOT NULL,
    voucher_key INTEGER NOT NULL,
    line_index INTEGER NOT NULL,
    direction TEXT NOT NULL,
    stock_quantity INTEGER NOT NULL,
    stock_value INTEGER NOT NULL,
    quantity INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    rate REAL,
    discount_percent REAL,
    gst_rate REAL,
    hsn TEXT,
    description TEXT,
    PRIMARY KEY (item_key, date, voucher_key, line_index)
  ) WITHOUT ROWID`,

  `CREATE TABLE tally_ledger_balances (
    ledger_key INTEGER NOT NULL,
    date INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    PRIMARY KEY (ledger_key, date)
  ) WITHOUT ROWID`,

  `CREATE TABLE tally_stock_balances (
    item_key INTEGER NOT NULL,
    date INTEGER NOT NULL,
    quantity INTEGER NOT NULL,
    value INTEGER NOT NULL,
    PRIMARY KEY (item_key, date)
  ) WITHOUT ROWID`,

  // Derived: one row for each day with entries, summed from the first voucher to that day, without
  // the opening balance. A voucher adds its net amount on the ledger to one of the two positive totals.
  `CREATE TABLE ledger_cumulative_totals (
    ledger_key INTEGER NOT NULL,
    date INTEGER NOT NULL,
    debit_total INTEGER NOT NULL,
    credit_total INTEGER NOT NULL,
    PRIMARY KEY (ledger_key, date)
  ) WITHOUT ROWID`,

  // Derived: one row for each day with movement, summed likewise, without the opening stock.
  `CREATE TABLE item_cumulative_totals (
    item_key INTEGER NOT NULL,
    date INTEGER NOT NULL,
    inward_quantity INTEGER NOT NULL,
    inward_value INTEGER NOT NULL,
    outward_quantity INTEGER NOT NULL,
    outward_value INTEGER NOT NULL,
    PRIMARY KEY (item_key, date)
  ) WITHOUT ROWID`,

  // Derived: the sums over each day's vouchers of one type. `voucher_count` includes cancelled ones.
  `CREATE TABLE voucher_daily_totals (
    type TEXT NOT NULL,
    date INTEGER NOT NULL,
    voucher_count INTEGER NOT NULL,
    total_amount INTEGER NOT NULL,
    taxable_amount INTEGER NOT NULL,
    cgst_amount INTEGER NOT NULL,
    sgst_amount INTEGER NOT NULL,
    igst_amount INTEGER NOT NULL,
    cess_amount INTEGER NOT NULL,
    PRIMARY KEY (type, date)
  ) WITHOUT ROWID`,
];

/** Created after the rows of a first import, which is faster than maintaining them row by row. */
export const BOOKS_INDEXES = [
  'CREATE INDEX ledgers_by_group ON ledgers (group_key)',
  'CREATE INDEX ledgers_by_name ON ledgers (name COLLATE NOCASE, ledger_id)',
  'CREATE INDEX stock_items_by_name ON stock_items (name COLLATE NOCASE, item_id)',
  'CREATE INDEX opening_bills_by_ledger ON opening_bills (ledger_key)',
  'CREATE UNIQUE INDEX vouchers_by_id ON vouchers (voucher_id)',
  'CREATE INDEX vouchers_by_partition ON vouchers (partition_name)',
  'CREATE INDEX vouchers_by_date ON vouchers (date, number_order)',
  'CREATE INDEX vouchers_by_type ON vouchers (type, date, number_order)',
  'CREATE INDEX vouchers_by_number ON vouchers (number COLLATE NOCASE)',
  // With `amount`, the index covers the lookup of a statement row's particulars.
  'CREATE INDEX entries_by_voucher ON entries (voucher_key, amount)',
  'CREATE INDEX inventory_lines_by_voucher ON inventory_lines (voucher_key)',
];
