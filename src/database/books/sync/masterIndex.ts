import type { Masters, TaxType } from '@lekhapal/workbook';
import { getGroupRole, type LedgerRole } from '../../../accounting/ledgerRoles';
import { findTaxType } from '../../../accounting/taxTypes';
import type { SqlReader } from '../../../platform/sqlite';

export interface IndexedMaster {
  id: string;
  key: number;
}

export interface IndexedLedger extends IndexedMaster {
  role: LedgerRole;
  taxType: TaxType | null;
}

interface IndexedItem extends IndexedMaster {
  gstRate: number | null;
}

/** The fields of the masters that a stored voucher depends on, by workbook id. */
export interface MasterIndex {
  groups: ReadonlyMap<string, IndexedMaster>;
  ledgers: ReadonlyMap<string, IndexedLedger>;
  items: ReadonlyMap<string, IndexedItem>;
}

export const EMPTY_MASTER_INDEX: MasterIndex = {
  groups: new Map(),
  ledgers: new Map(),
  items: new Map(),
};

export function indexById<Master extends { id: string }>(
  masters: readonly Master[],
): Map<string, Master> {
  return new Map(masters.map(master => [master.id, master]));
}

/** The parser rejects unknown ids, so a missing `id` is a programming error. */
export function getMaster<Master>(
  masters: ReadonlyMap<string, Master>,
  id: string,
): Master {
  const master = masters.get(id);
  if (master === undefined) {
    throw new Error('The master index lacks an id that the parser accepted');
  }
  return master;
}

export async function selectMasterIndex(
  reader: SqlReader,
): Promise<MasterIndex> {
  const groups = await reader.query<IndexedMaster>(
    'SELECT group_id AS id, group_key AS key FROM ledger_groups',
  );
  const ledgers = await reader.query<IndexedLedger>(
    'SELECT ledger_id AS id, ledger_key AS key, role, tax_type AS taxType FROM ledgers',
  );
  const items = await reader.query<IndexedItem>(
    'SELECT item_id AS id, item_key AS key, gst_rate AS gstRate FROM stock_items',
  );
  return {
    groups: indexById(groups),
    ledgers: indexById(ledgers),
    items: indexById(items),
  };
}

/** The returned function gives a stored id its key again, and any other id an unused key. */
function createKeyAllocator(
  storedMasters: ReadonlyMap<string, IndexedMaster>,
): (id: string) => number {
  let maxKey = 0;
  storedMasters.forEach(({ key }) => {
    maxKey = Math.max(maxKey, key);
  });
  return id => storedMasters.get(id)?.key ?? ++maxKey;
}

export function buildMasterIndex(
  { groups, ledgers, stockItems }: Masters,
  storedIndex: MasterIndex,
): MasterIndex {
  const groupsById = indexById(groups);
  const getGroupKey = createKeyAllocator(storedIndex.groups);
  const getLedgerKey = createKeyAllocator(storedIndex.ledgers);
  const getItemKey = createKeyAllocator(storedIndex.items);
  return {
    groups: indexById(groups.map(({ id }) => ({ id, key: getGroupKey(id) }))),
    ledgers: indexById<IndexedLedger>(
      ledgers.map(({ id, name, groupId, taxType }) => {
        const role = groupId
          ? getGroupRole(getMaster(groupsById, groupId), groupsById)
          : 'profitAndLoss';
        const defaultTaxType = role === 'tax' ? findTaxType(name) : undefined;
        return {
          id,
          key: getLedgerKey(id),
          role,
          taxType: taxType ?? defaultTaxType ?? null,
        };
      }),
    ),
    items: indexById(
      stockItems.map(({ id, gstRate = null }) => ({
        id,
        key: getItemKey(id),
        gstRate,
      })),
    ),
  };
}
