import type { MasterIndex } from '../../database/books/sync/masterIndex';
import {
  selectPartitionsOfMasters,
  selectPartitionsOfVouchers,
} from '../../database/books/sync/partitionQueries';
import type { SqlReader } from '../../platform/sqlite';
import { BALANCES_SECTION_NAME } from './sections';

/** Returns the ledgers that were deleted, or whose role or tax type changed. */
function findInvalidatedLedgerKeys(
  storedIndex: MasterIndex,
  index: MasterIndex,
): number[] {
  return Array.from(storedIndex.ledgers.values())
    .filter(stored => {
      const ledger = index.ledgers.get(stored.id);
      return ledger?.role !== stored.role || ledger.taxType !== stored.taxType;
    })
    .map(stored => stored.key);
}

/** Returns the items that were deleted, or whose GST rate changed. */
function findInvalidatedItemKeys(
  storedIndex: MasterIndex,
  index: MasterIndex,
): number[] {
  return Array.from(storedIndex.items.values())
    .filter(stored => index.items.get(stored.id)?.gstRate !== stored.gstRate)
    .map(stored => stored.key);
}

/**
 * Returns the sections to read although their digest is unchanged:
 * - those that refer to a deleted master, for which the parser then reports the rows;
 * - those whose stored voucher totals depend on an old role, tax type or GST rate;
 * - those that hold one of `addedVoucherIds`, which has either moved or is a duplicate.
 */
export async function findDependentSectionNames(
  reader: SqlReader,
  storedIndex: MasterIndex,
  index: MasterIndex,
  addedVoucherIds: string[],
): Promise<Set<string>> {
  const names = await selectPartitionsOfVouchers(reader, addedVoucherIds);
  const ledgerKeys = findInvalidatedLedgerKeys(storedIndex, index);
  const itemKeys = findInvalidatedItemKeys(storedIndex, index);
  if (ledgerKeys.length > 0 || itemKeys.length > 0) {
    names.push(
      BALANCES_SECTION_NAME,
      ...(await selectPartitionsOfMasters(reader, ledgerKeys, itemKeys)),
    );
  }
  return new Set(names);
}
