/** Every `mobile_number` is in E.164 format. No table holds the text of a message. */
export const BOT_TABLES = [
  // A message has one row for each company or ledger that it was answered or refused for.
  `CREATE TABLE bot_log (
    entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
    timestamp INTEGER NOT NULL,
    message_id TEXT NOT NULL,
    app TEXT NOT NULL,
    chat_id TEXT NOT NULL,
    sender_name TEXT NOT NULL,
    mobile_number TEXT,
    keyword TEXT NOT NULL,
    company_id TEXT,
    ledger_id TEXT,
    ledger_name TEXT,
    result TEXT NOT NULL,
    reason TEXT
  )`,
  'CREATE INDEX bot_log_by_message ON bot_log (message_id)',
  'CREATE INDEX bot_log_by_timestamp ON bot_log (timestamp)',

  // The PDF of the `bot_log` row with the same `entry_id`. `request` is the `DocumentRequest` as JSON.
  `CREATE TABLE share_queue (
    entry_id INTEGER PRIMARY KEY,
    workbook_id TEXT NOT NULL,
    request TEXT NOT NULL,
    file_name TEXT NOT NULL,
    state TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX share_queue_by_state ON share_queue (state, updated_at)',

  // The number behind an `@lid` chat, as the owner confirmed it.
  `CREATE TABLE chat_links (
    chat_id TEXT PRIMARY KEY,
    mobile_number TEXT NOT NULL
  )`,

  // The owner's decision for each ledger of a number that is on several parties.
  `CREATE TABLE ledger_permissions (
    company_id TEXT NOT NULL,
    mobile_number TEXT NOT NULL,
    ledger_id TEXT NOT NULL,
    is_allowed INTEGER NOT NULL,
    PRIMARY KEY (company_id, mobile_number, ledger_id)
  ) WITHOUT ROWID`,

  // `title_key` is `title` without case, spacing and bidirectional marks.
  `CREATE TABLE chat_titles (
    title_key TEXT NOT NULL,
    mobile_number TEXT NOT NULL,
    title TEXT NOT NULL,
    PRIMARY KEY (title_key, mobile_number)
  ) WITHOUT ROWID`,
];
