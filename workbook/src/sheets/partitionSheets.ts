import { dateCodec } from '../cells/dateCodecs';
import {
  dispatchCodec,
  ewayCodec,
  partyAddressCodec,
  type DetailsCell,
} from '../cells/detailsCodecs';
import {
  amountCodec,
  quantityCodec,
  unitPriceCodec,
} from '../cells/numberCodecs';
import {
  gstRateCodec,
  percentageCodec,
  type Percentage,
} from '../cells/percentCodecs';
import {
  booleanCodec,
  createEnumCodec,
  hsnCodec,
  textCodec,
} from '../cells/textCodecs';
import {
  STOCK_DIRECTIONS,
  VOUCHER_TYPES,
  type Entry,
  type InventoryLine,
  type Voucher,
  type VoucherPrintDetails,
} from '../types';
import { defineSheet, type WithOptional } from './definition';

export const DETAILS_FIELDS = [
  'buyer',
  'consignee',
  'dispatch',
  'eway',
] as const;
type DetailsField = (typeof DETAILS_FIELDS)[number];

type VoucherFields = Omit<
  Voucher,
  'printDetails' | 'entries' | 'inventoryLines'
>;

export type VoucherRow = WithOptional<VoucherFields, 'number' | 'cancelled'> &
  Omit<VoucherPrintDetails, DetailsField> & {
    [Field in DetailsField]?: DetailsCell<VoucherPrintDetails[Field]>;
  };

export type EntryRow = Entry & { voucherId: string };

export type InventoryRow = WithOptional<
  Omit<InventoryLine, 'discountPercent'>,
  'direction' | 'stockQuantity' | 'stockValue'
> & { voucherId: string; discountPercent?: Percentage };

export const VOUCHERS_SHEET = defineSheet<VoucherRow>('Vouchers', {
  id: { codec: textCodec, isRequired: true },
  number: { codec: textCodec },
  type: { codec: createEnumCodec(VOUCHER_TYPES), isRequired: true },
  date: { codec: dateCodec, isRequired: true },
  typeName: { codec: textCodec },
  partyLedgerId: { codec: textCodec },
  narration: { codec: textCodec },
  reference: { codec: textCodec },
  cancelled: { codec: booleanCodec, aliases: ['canceled', 'isCancelled'] },
  placeOfSupply: { codec: textCodec },
  reverseCharge: { codec: booleanCodec },
  irn: { codec: textCodec },
  ackNo: { codec: textCodec },
  ackDate: { codec: dateCodec },
  qrPayload: { codec: textCodec },
  ewayNo: { codec: textCodec },
  buyer: { codec: partyAddressCodec },
  consignee: { codec: partyAddressCodec },
  dispatch: { codec: dispatchCodec },
  eway: { codec: ewayCodec },
});

export const ENTRIES_SHEET = defineSheet<EntryRow>('Entries', {
  voucherId: { codec: textCodec, isRequired: true },
  ledgerId: { codec: textCodec, isRequired: true },
  amount: { codec: amountCodec, isRequired: true },
  billRef: { codec: textCodec },
  dueDate: { codec: dateCodec },
  hsn: { codec: hsnCodec },
  gstRate: { codec: gstRateCodec },
});

export const INVENTORY_SHEET = defineSheet<InventoryRow>('Inventory', {
  voucherId: { codec: textCodec, isRequired: true },
  itemId: { codec: textCodec, isRequired: true },
  quantity: { codec: quantityCodec, header: 'qty', isRequired: true },
  rate: { codec: unitPriceCodec },
  discountPercent: { codec: percentageCodec, header: 'discountPct' },
  gstRate: { codec: gstRateCodec },
  amount: { codec: amountCodec, isRequired: true },
  hsn: { codec: hsnCodec },
  description: { codec: textCodec },
  direction: { codec: createEnumCodec(STOCK_DIRECTIONS) },
  stockQuantity: { codec: quantityCodec, aliases: ['stockQty'] },
  stockValue: { codec: amountCodec },
});
