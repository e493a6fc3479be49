import { dateCodec } from '../cells/dateCodecs';
import {
  amountCodec,
  dayCountCodec,
  quantityCodec,
} from '../cells/numberCodecs';
import { gstRateCodec } from '../cells/percentCodecs';
import {
  booleanCodec,
  createEnumCodec,
  hsnCodec,
  textCodec,
} from '../cells/textCodecs';
import {
  GROUP_NATURES,
  TAX_TYPES,
  type Group,
  type Ledger,
  type OpeningBill,
  type StockGroup,
  type StockItem,
} from '../types';
import { defineSheet, type WithOptional } from './definition';

export type GroupRow = WithOptional<
  Group,
  'reservedName' | 'affectsGrossProfit'
>;

export type LedgerRow = WithOptional<
  Omit<Ledger, 'mobileNumbers'>,
  'openingBalance'
> & { mobile?: string };

type StockItemRow = WithOptional<StockItem, 'openingQuantity' | 'openingValue'>;

export const GROUPS_SHEET = defineSheet<GroupRow>('Groups', {
  id: { codec: textCodec, isRequired: true },
  name: { codec: textCodec, isRequired: true },
  parentId: { codec: textCodec },
  nature: { codec: createEnumCodec(GROUP_NATURES), isRequired: true },
  reservedName: { codec: textCodec },
  affectsGrossProfit: { codec: booleanCodec },
});

export const LEDGERS_SHEET = defineSheet<LedgerRow>('Ledgers', {
  id: { codec: textCodec, isRequired: true },
  name: { codec: textCodec, isRequired: true },
  groupId: { codec: textCodec, isHeaderRequired: true },
  openingBalance: { codec: amountCodec, aliases: ['openingBal'] },
  // Any cell is accepted here, because an unreadable mobile number is only a warning.
  mobile: {
    codec: { parse: String, format: String },
    aliases: ['mobileNo', 'mobileNumber'],
  },
  gstin: { codec: textCodec },
  address: { codec: textCodec },
  state: { codec: textCodec },
  pan: { codec: textCodec },
  creditDays: { codec: dayCountCodec },
  taxType: { codec: createEnumCodec(TAX_TYPES) },
});

export const STOCK_GROUPS_SHEET = defineSheet<StockGroup>('StockGroups', {
  name: { codec: textCodec, isRequired: true },
  parentName: { codec: textCodec },
});

export const STOCK_ITEMS_SHEET = defineSheet<StockItemRow>('StockItems', {
  id: { codec: textCodec, isRequired: true },
  name: { codec: textCodec, isRequired: true },
  groupName: { codec: textCodec },
  unit: { codec: textCodec },
  hsn: { codec: hsnCodec },
  gstRate: { codec: gstRateCodec },
  openingQuantity: { codec: quantityCodec, header: 'openingQty' },
  openingValue: { codec: amountCodec },
});

export const OPENING_BILLS_SHEET = defineSheet<OpeningBill>('OpeningBills', {
  ledgerId: { codec: textCodec, isRequired: true },
  billRef: { codec: textCodec, isRequired: true },
  date: { codec: dateCodec, isRequired: true },
  amount: { codec: amountCodec, isRequired: true },
  dueDate: { codec: dateCodec },
});
