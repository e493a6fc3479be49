import { collectIssues, type IssueCollector } from '../issues';
import {
  LEDGER_BALANCES_SHEET,
  STOCK_BALANCES_SHEET,
} from '../sheets/balanceSheets';
import type { Balances, EpochDay, KnownIds, WorkbookSheets } from '../types';
import { readTable } from './readTable';
import type { Table } from './table';

function checkUniqueDates<Row extends { date: EpochDay }>(
  table: Table<Row>,
  idField: keyof Row & string,
): void {
  const keys = new Set<string>();
  table.rows.forEach((row, rowIndex) => {
    const key = `${row.date} ${row[idField]}`;
    if (keys.has(key)) {
      table.addError(rowIndex, idField, { code: 'duplicateBalance' });
    }
    keys.add(key);
  });
}

function readBalances(
  sheets: WorkbookSheets,
  knownIds: KnownIds,
  issues: IssueCollector,
): Balances {
  const ledgerTable = readTable(sheets, LEDGER_BALANCES_SHEET, issues);
  ledgerTable.checkReferences('ledgerId', knownIds.ledgerIds, 'unknownLedger');
  checkUniqueDates(ledgerTable, 'ledgerId');

  const stockTable = readTable(sheets, STOCK_BALANCES_SHEET, issues);
  stockTable.checkReferences('itemId', knownIds.itemIds, 'unknownItem');
  checkUniqueDates(stockTable, 'itemId');

  return { ledgerBalances: ledgerTable.rows, stockBalances: stockTable.rows };
}

export function parseBalances(
  sheets: WorkbookSheets,
  knownIds: KnownIds,
): Balances {
  return collectIssues(issues => readBalances(sheets, knownIds, issues));
}
