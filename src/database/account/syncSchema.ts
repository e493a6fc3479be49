export const SYNC_TABLES = [
  // `database_file_name` is null until the first import is complete.
  `CREATE TABLE workbooks (
    workbook_id TEXT PRIMARY KEY,
    company_id TEXT,
    name TEXT NOT NULL,
    database_file_name TEXT
  )`,
];
