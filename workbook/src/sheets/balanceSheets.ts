import { dateCodec } from '../cells/dateCodecs';
import { amountCodec, quantityCodec } from '../cells/numberCodecs';
import { textCodec } from '../cells/textCodecs';
import type { LedgerBalance, StockBalance } from '../types';
import { defineSheet } from './definition';

export const LEDGER_BALANCES_SHEET = defineSheet<LedgerBalance>(
  'LedgerBalances',
  {
    ledgerId: { codec: textCodec, isRequired: true },
    date: { codec: dateCodec, isRequired: true },
    amount: { codec: amountCodec, isRequired: true },
  },
);

export const STOCK_BALANCES_SHEET = defineSheet<StockBalance>('StockBalances', {
  itemId: { codec: textCodec, isRequired: true },
  date: { codec: dateCodec, isRequired: true },
  quantity: { codec: quantityCodec, header: 'qty', isRequired: true },
  value: { codec: amountCodec, isRequired: true },
});
