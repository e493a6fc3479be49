import type { InventoryLine, Paise, Quantity } from '@lekhapal/workbook';
import { negateAmount } from '../../../src/accounting/money';
import { inheritTaxDetails } from '../records/tax';
import type { ItemLineRecord, VoucherRecord } from '../records/types';
import { describeVoucher } from '../records/voucher';
import { parseRate, parseUnit } from '../xml/quantities';
import type { ConversionContext } from './context';
import { getMasterId } from './masterIndex';
import { convertQuantity, getItemPath, getOrCreateItem } from './stockMasters';
import { PURCHASE_FLOW, SALES_FLOW, type VoucherClass } from './voucherClasses';

/** The part of a line's stock effect that is in one godown and batch. */
export interface BatchMovement {
  line: InventoryLine;
  batchKey?: string;
  /** Equal for the same item, side and tracking number. Absent if there is no tracking number. */
  trackingKey?: string;
  quantity: Quantity;
  value: Paise;
}

interface ConvertedLine {
  line: InventoryLine;
  movements: BatchMovement[];
}

function applySign(isSameSign: boolean, value: number): number {
  return isSameSign ? value : negateAmount(value);
}

/**
 * In `record`, a quantity is positive on the line's own side and an amount is positive inward. The printed
 * figures are positive for the voucher type's normal flow, and the stock effect is positive in its direction.
 */
export function convertItemLine(
  record: ItemLineRecord,
  voucher: VoucherRecord,
  voucherClass: VoucherClass,
  context: ConversionContext,
): ConvertedLine {
  const item = getOrCreateItem(record, context);
  const { direction, isInward } =
    voucherClass.flow ?? (record.isInward ? PURCHASE_FLOW : SALES_FLOW);
  const isDirectionIn = direction === 'in';
  const getQuantity = (
    text: string | undefined,
    isPositiveInward: boolean,
  ): number =>
    applySign(
      record.isInward === isPositiveInward,
      convertQuantity(text, item, () => describeVoucher(voucher), context),
    );
  // Tally leaves BILLEDQTY empty when it is zero, as for free goods.
  const billedQuantityText =
    record.amount === 0
      ? record.billedQuantityText
      : (record.billedQuantityText ?? record.actualQuantityText);
  const inherited = inheritTaxDetails(
    [
      ...getItemPath(item, context),
      context.ledgers.findMaster(record.ledgerName),
    ],
    voucher.date,
  );
  const line: InventoryLine = {
    itemId: getMasterId(item),
    quantity: getQuantity(billedQuantityText, isInward),
    rate: parseRate(
      record.rateText,
      billedQuantityText,
      parseUnit(item.unitText),
    ),
    discountPercent: record.discountPercent,
    gstRate: record.gstRate ?? inherited.gstRate,
    amount: applySign(isInward, record.amount),
    hsn: record.hsn ?? inherited.hsn,
    description: record.description,
    direction,
    stockQuantity: getQuantity(record.actualQuantityText, isDirectionIn),
    stockValue: applySign(isDirectionIn, record.amount),
  };
  const movements = record.batches.map(batch => ({
    batchKey: batch.batchKey,
    trackingKey:
      batch.trackingNumber &&
      JSON.stringify([
        line.itemId,
        direction,
        record.isInward,
        batch.trackingNumber,
      ]),
    line,
    quantity: getQuantity(batch.quantityText, isDirectionIn),
    value: applySign(isDirectionIn, batch.amount),
  }));
  return { line, movements };
}
