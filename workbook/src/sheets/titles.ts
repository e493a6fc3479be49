import { memoize } from '../memoize';
import { normalizeName } from '../normalizeName';

export const CONTROL_KINDS = ['Company', 'Manifest'] as const;
export const MASTER_KINDS = [
  'Groups',
  'Ledgers',
  'StockGroups',
  'StockItems',
  'OpeningBills',
] as const;
export const BALANCE_KINDS = ['LedgerBalances', 'StockBalances'] as const;
export const PARTITION_KINDS = ['Vouchers', 'Entries', 'Inventory'] as const;

const SHEET_KINDS = [
  ...CONTROL_KINDS,
  ...MASTER_KINDS,
  ...BALANCE_KINDS,
  ...PARTITION_KINDS,
];
export type SheetKind = (typeof SHEET_KINDS)[number];

/** Vouchers and Entries are required in every partition. */
export const REQUIRED_KINDS: readonly SheetKind[] = [
  'Company',
  'Groups',
  'Ledgers',
  'Vouchers',
  'Entries',
];

interface SheetIdentity {
  kind: SheetKind;
  /** The title's suffix, such as `2026-04`, or '' if it has none. */
  partitionName: string;
}

const KINDS_BY_NORMALIZED_NAME = new Map(
  SHEET_KINDS.map(kind => [normalizeName(kind), kind]),
);

export function isPartitionKind(kind: SheetKind): boolean {
  return PARTITION_KINDS.some(partitionKind => partitionKind === kind);
}

/** Returns null for a sheet that is not part of the format. */
export function classifySheetTitle(title: string): SheetIdentity | null {
  const suffixIndex = title.search(/\d|$/);
  const kind = KINDS_BY_NORMALIZED_NAME.get(
    normalizeName(title.slice(0, suffixIndex)),
  );
  const partitionName = title
    .slice(suffixIndex)
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, '-');
  if (!kind || (partitionName !== '' && !isPartitionKind(kind))) {
    return null;
  }
  return { kind, partitionName };
}

/** Returns the canonical title, such as `Vouchers 2026-04`. */
export function formatSheetTitle(
  kind: SheetKind,
  partitionName: string,
): string {
  return partitionName === '' ? kind : `${kind} ${partitionName}`;
}

/** Returns the canonical spelling of `title`, or null for a sheet that is not part of the format. */
export const getCanonicalTitle = memoize((title: string): string | null => {
  const identity = classifySheetTitle(title);
  return identity && formatSheetTitle(identity.kind, identity.partitionName);
});

/** Returns the member of `titles` that is a spelling of `canonicalTitle`. */
export function findSheetTitle(
  titles: string[],
  canonicalTitle: string,
): string | undefined {
  return titles.find(title => getCanonicalTitle(title) === canonicalTitle);
}
