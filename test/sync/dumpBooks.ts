const KEY_SOURCES = [
  [/ledger_key$/, 'SELECT ledger_key AS key, ledger_id AS id FROM ledgers'],
  [/item_key$/, 'SELECT item_key AS key, item_id AS id FROM stock_items'],
  [/voucher_key$/, 'SELECT voucher_key AS key, voucher_id AS id FROM vouchers'],
  [
    /(group|parent)_key$/,
    'SELECT group_key AS key, group_id AS id FROM ledger_groups',
  ],
];

/** Returns a `JSON.stringify` replacer that turns row keys into ids and drops the hash over them. */
async function createKeyReplacer(reader) {
  const lookups = [];
  for (const [pattern, sql] of KEY_SOURCES) {
    const rows = await reader.query(sql);
    lookups.push({ pattern, ids: new Map(rows.map(row => [row.key, row.id])) });
  }
  return (column, value) => {
    const lookup = lookups.find(({ pattern }) => pattern.test(column));
    if (lookup && value !== null) {
      return lookup.ids.get(value) ?? `dangling key ${value}`;
    }
    return column === 'row_hash' ? undefined : value;
  };
}

/** Returns every row of every table, in a form that is equal for two files with the same books. */
export function dumpBooks({ books }) {
  return books.read(async reader => {
    const replaceKeys = await createKeyReplacer(reader);
    const tables = await reader.query(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const dump = {};
    for (const { name } of tables) {
      const rows = await reader.query(`SELECT * FROM ${name}`);
      dump[name] = Array.from(rows, row =>
        JSON.stringify(row, replaceKeys),
      ).sort();
    }
    return dump;
  });
}
