import Big from 'big.js';
import { PAISE_PER_RUPEE } from '../cells/numberCodecs';
import type {
  EntryRow,
  InventoryRow,
  VoucherRow,
} from '../sheets/partitionSheets';
import { getDefaultStockEffect } from '../stockEffect';
import {
  QUANTITY_SCALE,
  type Entry,
  type InventoryLine,
  type Voucher,
  type VoucherPrintDetails,
  type VoucherType,
} from '../types';

// These functions run for every row of a first import. They list each field because object rest and
// spread are several times slower in an interpreter.

function createPrintDetails(row: VoucherRow): VoucherPrintDetails | undefined {
  const printDetails: VoucherPrintDetails = {
    placeOfSupply: row.placeOfSupply,
    reverseCharge: row.reverseCharge,
    irn: row.irn,
    ackNo: row.ackNo,
    ackDate: row.ackDate,
    qrPayload: row.qrPayload,
    ewayNo: row.ewayNo,
    buyer: row.buyer?.details,
    consignee: row.consignee?.details,
    dispatch: row.dispatch?.details,
    eway: row.eway?.details,
  };
  return Object.values(printDetails).some(value => value !== undefined)
    ? printDetails
    : undefined;
}

/** Returns the voucher without its lines. */
export function createVoucher(row: VoucherRow): Voucher {
  return {
    id: row.id,
    number: row.number ?? '',
    type: row.type,
    date: row.date,
    typeName: row.typeName,
    partyLedgerId: row.partyLedgerId,
    narration: row.narration,
    reference: row.reference,
    cancelled: row.cancelled ?? false,
    printDetails: createPrintDetails(row),
    entries: [],
    inventoryLines: [],
  };
}

export function createEntry(row: EntryRow): Entry {
  return {
    ledgerId: row.ledgerId,
    amount: row.amount,
    billRef: row.billRef,
    dueDate: row.dueDate,
    hsn: row.hsn,
    gstRate: row.gstRate,
  };
}

/** A discount of 0.1 is either 0.1% or a typed `10%`. The reading nearer to the line's amount wins. */
function resolveDiscountPercent(row: InventoryRow): number | undefined {
  const { discountPercent, quantity, rate, amount } = row;
  if (!discountPercent?.mayBeFraction || !rate || !quantity) {
    return discountPercent?.value;
  }
  const grossAmount = (quantity / QUANTITY_SCALE) * rate * PAISE_PER_RUPEE;
  const impliedPercent = (1 - amount / grossAmount) * 100;
  const literalPercent = discountPercent.value;
  const scaledPercent = new Big(literalPercent).times(100).toNumber();
  return Math.abs(scaledPercent - impliedPercent) <
    Math.abs(literalPercent - impliedPercent)
    ? scaledPercent
    : literalPercent;
}

/** Returns null if `row` has no direction and `voucherType` has no default one. */
export function createInventoryLine(
  row: InventoryRow,
  voucherType: VoucherType,
): InventoryLine | null {
  const defaultEffect = getDefaultStockEffect(voucherType, row);
  if (!defaultEffect) {
    return null;
  }
  return {
    itemId: row.itemId,
    quantity: row.quantity,
    rate: row.rate,
    discountPercent: resolveDiscountPercent(row),
    gstRate: row.gstRate,
    amount: row.amount,
    hsn: row.hsn,
    description: row.description,
    direction: defaultEffect.direction,
    stockQuantity: row.stockQuantity ?? defaultEffect.stockQuantity,
    stockValue: row.stockValue ?? defaultEffect.stockValue,
  };
}
