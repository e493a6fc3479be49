import type { Balances, Company, Masters } from '@lekhapal/workbook';
import type { SqlWriter } from '../../../platform/sqlite';
import { replaceAllRows } from '../../insertRows';
import { selectCompany } from '../companyQueries';
import { rebuildItemValuations } from '../itemValuations';
import { rebuildOpenBills } from '../openBillWrites';
import { BOOKS_INDEXES } from '../schema';
import { writeTallyBalances } from './balanceWriter';
import type { SyncCheckpoint } from './checkpoint';
import { ALL_TOTALS, rebuildTotals } from './derivedTotals';
import type { MasterIndex } from './masterIndex';
import { type MasterKeys, writeMasters } from './masterWriter';
import type { VoucherRows } from './voucherRows';
import {
  deleteVouchers,
  insertVouchers,
  selectVoucherScope,
  type VoucherScope,
} from './voucherWriter';

const IMPORT_CACHE_SIZE_KIB = 32_000;

/** Everything that one sync writes, apart from vouchers. */
export interface BooksUpdate {
  company: Company;
  checkpoint: SyncCheckpoint;
  index: MasterIndex;
  /** Null keeps the stored masters. */
  masters: Masters | null;
  /** Null keeps the stored balances. */
  balances: Balances | null;
}

/** A changed voucher is in both lists. */
export interface VoucherChanges {
  obsoleteKeys: number[];
  newVouchers: VoucherRows[];
}

function mergeKeys(parts: MasterKeys[]): MasterKeys {
  return {
    ledgerKeys: Array.from(new Set(parts.flatMap(part => part.ledgerKeys))),
    itemKeys: Array.from(new Set(parts.flatMap(part => part.itemKeys))),
  };
}

function writeJsonRow(
  writer: SqlWriter,
  tableName: string,
  value: object,
): Promise<void> {
  return replaceAllRows(writer, { name: tableName, columns: ['details'] }, [
    [JSON.stringify(value)],
  ]);
}

/** Returns the ledgers and items whose rows changed. */
async function writeUpdate(
  writer: SqlWriter,
  { company, checkpoint, index, masters, balances }: BooksUpdate,
): Promise<MasterKeys> {
  await writeJsonRow(writer, 'company', company);
  await writeJsonRow(writer, 'sync_checkpoint', checkpoint);
  const changedKeys: MasterKeys[] = [];
  if (masters) {
    changedKeys.push(await writeMasters(writer, masters, index));
  }
  if (balances) {
    const itemKeys = await writeTallyBalances(writer, balances, index);
    changedKeys.push({ ledgerKeys: [], itemKeys });
  }
  return mergeKeys(changedKeys);
}

/** Returns the ledgers and items of the deleted and the inserted lines. */
async function writeVoucherChanges(
  writer: SqlWriter,
  { obsoleteKeys, newVouchers }: VoucherChanges,
): Promise<MasterKeys> {
  const scopes: VoucherScope[] = [];
  if (obsoleteKeys.length > 0) {
    scopes.push(await selectVoucherScope(writer, obsoleteKeys));
    await deleteVouchers(writer, obsoleteKeys);
  }
  if (newVouchers.length > 0) {
    const newKeys = await insertVouchers(writer, newVouchers);
    scopes.push(await selectVoucherScope(writer, newKeys));
  }
  const keys = mergeKeys(scopes);
  if (scopes.length > 0) {
    const fromDate = Math.min(...scopes.map(scope => scope.fromDate));
    await rebuildTotals(writer, { ...keys, fromDate });
  }
  return keys;
}

/** Updates imported books, and rebuilds the derived rows of the touched ledgers and items only. */
export async function applyChanges(
  writer: SqlWriter,
  update: BooksUpdate,
  voucherChanges: VoucherChanges,
): Promise<void> {
  const isCompanyChanged =
    JSON.stringify(await selectCompany(writer)) !==
    JSON.stringify(update.company);
  const { ledgerKeys, itemKeys } = mergeKeys([
    await writeUpdate(writer, update),
    await writeVoucherChanges(writer, voucherChanges),
  ]);
  await rebuildItemValuations(writer, isCompanyChanged ? 'all' : itemKeys);
  await rebuildOpenBills(writer, isCompanyChanged ? 'all' : ledgerKeys);
}

/** Each partition adds rows to every ledger and item, which overflows the default page cache. */
export function prepareImport(writer: SqlWriter): Promise<void> {
  return writer.execute(`PRAGMA cache_size = -${IMPORT_CACHE_SIZE_KIB}`);
}

/** Completes a new database into which every voucher has been inserted. */
export async function completeImport(
  writer: SqlWriter,
  update: BooksUpdate,
): Promise<void> {
  await writeUpdate(writer, update);
  for (const statement of BOOKS_INDEXES) {
    await writer.execute(statement);
  }
  await rebuildTotals(writer, ALL_TOTALS);
  await rebuildItemValuations(writer, 'all');
  await rebuildOpenBills(writer, 'all');
}
