export const PARTY_TABLES = [
  // `mobile_number` is an E.164 number that replaces all of the ledger's numbers in the workbook.
  `CREATE TABLE mobile_overrides (
    company_id TEXT NOT NULL,
    ledger_id TEXT NOT NULL,
    mobile_number TEXT NOT NULL,
    PRIMARY KEY (company_id, ledger_id)
  ) WITHOUT ROWID`,

  // `bounds` is a JSON array of ascending day counts.
  `CREATE TABLE ageing_slabs (
    company_id TEXT PRIMARY KEY,
    bounds TEXT NOT NULL
  )`,
];
