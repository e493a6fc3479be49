import {
  collectIssues,
  type IssueCollector,
  type WorkbookIssue,
} from '../issues';
import { parseMobileCell } from '../mobileNumbers';
import { normalizeName } from '../normalizeName';
import {
  GROUPS_SHEET,
  LEDGERS_SHEET,
  OPENING_BILLS_SHEET,
  STOCK_GROUPS_SHEET,
  STOCK_ITEMS_SHEET,
  type LedgerRow,
} from '../sheets/masterSheets';
import type {
  KnownIds,
  Ledger,
  Masters,
  StockItem,
  WorkbookSheets,
} from '../types';
import { readGroups, readStockGroups } from './groups';
import { readTable } from './readTable';
import type { Table } from './table';

interface ParsedMasters {
  masters: Masters;
  warnings: WorkbookIssue[];
}

/** Matches `Profit & Loss A/c`, `Profit and Loss Account` or `P&L`, after `normalizeName`. */
const PROFIT_AND_LOSS_NAME = /^(profitloss|pl)(ac|account)?$/;

function isProfitAndLossRow(row: LedgerRow): boolean {
  return (
    row.groupId === undefined &&
    PROFIT_AND_LOSS_NAME.test(normalizeName(row.name))
  );
}

function readLedgers(table: Table<LedgerRow>): Ledger[] {
  const profitAndLossIndex = table.rows.findIndex(isProfitAndLossRow);
  return table.rows.map(({ mobile = '', ...fields }, rowIndex) => {
    if (fields.groupId === undefined && rowIndex !== profitAndLossIndex) {
      table.addError(rowIndex, 'groupId', { code: 'missingValue' });
    }
    const { mobileNumbers, hasUnreadablePart } = parseMobileCell(mobile);
    if (hasUnreadablePart) {
      table.addWarning(rowIndex, 'mobile', { code: 'unreadableMobile' });
    }
    return { openingBalance: 0, ...fields, mobileNumbers };
  });
}

function readStockItems(
  sheets: WorkbookSheets,
  issues: IssueCollector,
): StockItem[] {
  const table = readTable(sheets, STOCK_ITEMS_SHEET, issues);
  table.collectUniqueIds('id');
  return table.rows.map(row => ({
    openingQuantity: 0,
    openingValue: 0,
    ...row,
  }));
}

function readMasters(sheets: WorkbookSheets, issues: IssueCollector): Masters {
  const groupTable = readTable(sheets, GROUPS_SHEET, issues);
  const groupIds = groupTable.collectUniqueIds('id');
  groupTable.checkReferences('parentId', groupIds, 'unknownGroup');
  const groups = readGroups(groupTable);

  const ledgerTable = readTable(sheets, LEDGERS_SHEET, issues);
  const ledgerIds = ledgerTable.collectUniqueIds('id');
  ledgerTable.checkReferences('groupId', groupIds, 'unknownGroup');
  const ledgers = readLedgers(ledgerTable);

  const stockItems = readStockItems(sheets, issues);
  const stockGroups = readStockGroups(
    readTable(sheets, STOCK_GROUPS_SHEET, issues),
    stockItems,
  );

  const billTable = readTable(sheets, OPENING_BILLS_SHEET, issues);
  billTable.checkReferences('ledgerId', ledgerIds, 'unknownLedger');

  return {
    groups,
    ledgers,
    stockGroups,
    stockItems,
    openingBills: billTable.rows,
  };
}

export function parseMasters(sheets: WorkbookSheets): ParsedMasters {
  return collectIssues(issues => ({
    masters: readMasters(sheets, issues),
    warnings: issues.warnings,
  }));
}

export function getKnownIds(masters: Masters): KnownIds {
  return {
    ledgerIds: new Set(masters.ledgers.map(ledger => ledger.id)),
    itemIds: new Set(masters.stockItems.map(item => item.id)),
  };
}
