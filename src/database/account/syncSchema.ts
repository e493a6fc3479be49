export const SYNC_TABLES = [
  // A row is added when the first import starts, so that the file of an interrupted import can be
  // found and deleted. The other columns are null until that import is complete.
  `CREATE TABLE workbooks (
    workbook_id TEXT PRIMARY KEY,
    database_file_name TEXT,
    company_id TEXT,
    name TEXT,
    books_from INTEGER,
    last_synced_at INTEGER
  )`,

  // `outcome` is the `SyncOutcome` as JSON.
  `CREATE TABLE sync_log (
    entry_id INTEGER PRIMARY KEY,
    workbook_id TEXT NOT NULL,
    timestamp INTEGER NOT NULL,
    trigger_name TEXT NOT NULL,
    outcome TEXT NOT NULL
  )`,
  'CREATE INDEX sync_log_by_workbook ON sync_log (workbook_id)',
];
