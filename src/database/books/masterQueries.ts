import type { Paise, Quantity } from '@lekhapal/workbook';
import type { SqlReader } from '../../platform/sqlite';
import {
  joinConditions,
  selectFirstRow,
  selectRows,
  sql,
} from '../sqlFragment';
import { buildContainsCondition } from '../textSearch';
import {
  IS_PARTY,
  LEDGER_IDENTITY_COLUMNS,
  type LedgerIdentity,
} from './partyQueries';

export interface RowRange {
  offset: number;
  limit: number;
}

export interface LedgerMasterFilter {
  searchText: string;
  partiesOnly?: boolean;
  withoutMobileOnly?: boolean;
}

export interface LedgerMasterRow extends LedgerIdentity {
  groupName: string | null;
  openingBalance: Paise;
  creditDays: number | null;
  gstin: string | null;
  pan: string | null;
  address: string | null;
  state: string | null;
}

export interface ItemMaster {
  itemId: string;
  name: string;
  groupName: string | null;
  unit: string | null;
  hsn: string | null;
  gstRate: number | null;
  openingQuantity: Quantity;
  openingValue: Paise;
}

const SELECT_LEDGERS = sql`
  SELECT ${LEDGER_IDENTITY_COLUMNS}, ledger_groups.name AS groupName,
    opening_balance AS openingBalance, credit_days AS creditDays, gstin, pan, address, state
  FROM ledgers LEFT JOIN ledger_groups USING (group_key)`;

const SELECT_ITEMS = sql`
  SELECT item_id AS itemId, name, group_name AS groupName, unit, hsn, gst_rate AS gstRate,
    opening_quantity AS openingQuantity, opening_value AS openingValue
  FROM stock_items`;

/** `withoutMobileOnly` considers the workbook's numbers only, not the overrides. */
export function selectLedgerMasters(
  reader: SqlReader,
  filter: LedgerMasterFilter,
  { offset, limit }: RowRange,
): Promise<LedgerMasterRow[]> {
  const searchedText = sql`
    ledgers.name || ' ' || coalesce(ledger_groups.name, '') || ' ' || coalesce(gstin, '')`;
  const matchesFilter = joinConditions([
    filter.partiesOnly === true && IS_PARTY,
    filter.withoutMobileOnly === true && sql`mobile_numbers = ''`,
    buildContainsCondition(searchedText, filter.searchText),
  ]);
  return selectRows(
    reader,
    sql`${SELECT_LEDGERS} WHERE ${matchesFilter}
      ORDER BY ledgers.name COLLATE NOCASE, ledger_id LIMIT ${limit} OFFSET ${offset}`,
  );
}

export function selectLedgerMaster(
  reader: SqlReader,
  ledgerId: string,
): Promise<LedgerMasterRow | null> {
  return selectFirstRow(
    reader,
    sql`${SELECT_LEDGERS} WHERE ledger_id = ${ledgerId}`,
  );
}

export function selectItemMasters(
  reader: SqlReader,
  searchText: string,
  { offset, limit }: RowRange,
): Promise<ItemMaster[]> {
  const searchedText = sql`name || ' ' || coalesce(group_name, '') || ' ' || coalesce(hsn, '')`;
  return selectRows(
    reader,
    sql`${SELECT_ITEMS} WHERE ${buildContainsCondition(searchedText, searchText)}
      ORDER BY name COLLATE NOCASE, item_id LIMIT ${limit} OFFSET ${offset}`,
  );
}

export function selectItemMaster(
  reader: SqlReader,
  itemId: string,
): Promise<ItemMaster | null> {
  return selectFirstRow(reader, sql`${SELECT_ITEMS} WHERE item_id = ${itemId}`);
}
