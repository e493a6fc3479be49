import type { StockDirection, VoucherType } from '@lekhapal/workbook';
import { getNameKey } from '../records/masters';
import type { VoucherRecord } from '../records/types';
import { describeVoucher } from '../records/voucher';
import type { ConversionContext } from './context';

/** How the item lines of a voucher type normally move. A return moves against its `direction`. */
interface GoodsFlow {
  direction: StockDirection;
  isInward: boolean;
}

export interface VoucherClass {
  type: VoucherType;
  /** Absent when each line decides for itself. */
  flow?: GoodsFlow;
  /** A `note` moves goods that an invoice bills later. A `count` states the quantity in stock. */
  stockRole?: 'note' | 'count';
}

export const PURCHASE_FLOW: GoodsFlow = { direction: 'in', isInward: true };
export const SALES_FLOW: GoodsFlow = { direction: 'out', isInward: false };
const PURCHASE_RETURN_FLOW: GoodsFlow = { direction: 'in', isInward: false };
const SALES_RETURN_FLOW: GoodsFlow = { direction: 'out', isInward: true };

/** Tally's predefined voucher types. A null type changes no books and is not exported, though Tally lists its entries. */
const PREDEFINED_CLASSES: Record<string, VoucherClass | null> = {
  Sales: { type: 'sales', flow: SALES_FLOW },
  Purchase: { type: 'purchase', flow: PURCHASE_FLOW },
  'Credit Note': { type: 'creditNote', flow: SALES_RETURN_FLOW },
  'Debit Note': { type: 'debitNote', flow: PURCHASE_RETURN_FLOW },
  Receipt: { type: 'receipt' },
  Payment: { type: 'payment' },
  Contra: { type: 'contra' },
  Journal: { type: 'journal' },
  Payroll: { type: 'journal' },
  'Delivery Note': { type: 'stock', flow: SALES_FLOW, stockRole: 'note' },
  'Receipt Note': { type: 'stock', flow: PURCHASE_FLOW, stockRole: 'note' },
  'Rejections In': {
    type: 'stock',
    flow: SALES_RETURN_FLOW,
    stockRole: 'note',
  },
  'Rejections Out': {
    type: 'stock',
    flow: PURCHASE_RETURN_FLOW,
    stockRole: 'note',
  },
  'Stock Journal': { type: 'stock' },
  'Material In': { type: 'stock' },
  'Material Out': { type: 'stock' },
  'Physical Stock': { type: 'stock', stockRole: 'count' },
  'Sales Order': null,
  'Purchase Order': null,
  'Job Work In Order': null,
  'Job Work Out Order': null,
  Memorandum: null,
  'Reversing Journal': null,
  Attendance: null,
};

const CLASSES_BY_NAME = new Map(
  Object.entries(PREDEFINED_CLASSES).map(([name, voucherClass]) => [
    getNameKey(name),
    voucherClass,
  ]),
);

/**
 * Returns the class of a voucher, or null if it is not exported. A master wins over a predefined name,
 * because a custom type can take the name of a renamed one.
 */
export function findVoucherClass(
  voucher: VoucherRecord,
  { voucherTypes, diagnostics }: ConversionContext,
): VoucherClass | null {
  const master = voucherTypes.findMaster(voucher.typeName);
  const path = master ? voucherTypes.getAncestorPath(master) : [];
  const root = path.at(-1);
  const baseName =
    path.find(type => type.reservedName)?.reservedName ??
    root?.parentName ??
    root?.name ??
    voucher.typeName;
  const voucherClass = CLASSES_BY_NAME.get(getNameKey(baseName));
  if (voucherClass === undefined) {
    diagnostics.addMissingMaster(
      describeVoucher(voucher),
      'voucher type',
      baseName,
    );
  }
  return voucherClass ?? null;
}
