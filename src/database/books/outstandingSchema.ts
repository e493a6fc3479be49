/** Derived tables. `rebuildOpenBills` is their only writer. */
export const OUTSTANDING_TABLES = [
  // The result of `getOpenBills` over all of a party's entries, in `bill_index` order.
  `CREATE TABLE open_bills (
    ledger_key INTEGER NOT NULL,
    bill_index INTEGER NOT NULL,
    date INTEGER NOT NULL,
    due_date INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    reference TEXT,
    voucher_id TEXT,
    PRIMARY KEY (ledger_key, bill_index)
  ) WITHOUT ROWID`,

  // One row for each party with entries. Its `open_bills` are valid from `last_entry_date` onward.
  `CREATE TABLE party_entry_statistics (
    ledger_key INTEGER PRIMARY KEY,
    last_entry_date INTEGER NOT NULL,
    entry_count INTEGER NOT NULL
  )`,
];
