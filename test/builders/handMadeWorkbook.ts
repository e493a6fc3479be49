import type { Cell, WorkbookSheets } from '@lekhapal/workbook';

/** Returns a small valid workbook as a person would type it. `overrides` adds or replaces sheets. */
export function buildSheets(overrides: WorkbookSheets = {}): WorkbookSheets {
  return {
    Company: [
      ['key', 'value'],
      ['formatVersion', 1],
      ['companyId', 'c1'],
      ['name', 'Test Traders'],
      ['fyStart', '2026-04-01'],
    ],
    Groups: [
      ['id', 'name', 'parentId', 'nature'],
      ['debtors', 'Sundry Debtors', 'assets', 'asset'],
      ['assets', 'Current Assets', '', 'asset'],
      ['income', 'Sales Accounts', '', 'income'],
    ],
    Ledgers: [
      ['id', 'name', 'groupId', 'openingBalance'],
      ['sharma', 'Sharma Traders', 'debtors', 1000],
      ['sales', 'Sales', 'income'],
    ],
    StockItems: [
      ['id', 'name'],
      ['bolt', 'Bolt'],
    ],
    Vouchers: [
      ['id', 'number', 'type', 'date'],
      ['v1', 'S-1', 'sales', '2026-04-05'],
    ],
    Entries: [
      ['voucherId', 'ledgerId', 'amount'],
      ['v1', 'sharma', 900],
      ['v1', 'sales', -900],
    ],
    Inventory: [
      ['voucherId', 'itemId', 'qty', 'rate', 'amount'],
      ['v1', 'bolt', 10, 100, 900],
    ],
    ...overrides,
  };
}

/** Returns `buildSheets()` with cells of each sheet's first data row set by header. A new header adds a column. */
export function buildEditedSheets(
  cellsBySheet: Record<string, Record<string, Cell>>,
): WorkbookSheets {
  const sheets = buildSheets();
  for (const [title, cellsByHeader] of Object.entries(cellsBySheet)) {
    const [headers, firstRow] = sheets[title];
    for (const [header, cell] of Object.entries(cellsByHeader)) {
      if (!headers.includes(header)) {
        headers.push(header);
      }
      firstRow[headers.indexOf(header)] = cell;
    }
  }
  return sheets;
}

export function omitSheets(
  sheets: WorkbookSheets,
  omittedTitles: string[],
): WorkbookSheets {
  return Object.fromEntries(
    Object.entries(sheets).filter(([title]) => !omittedTitles.includes(title)),
  );
}
