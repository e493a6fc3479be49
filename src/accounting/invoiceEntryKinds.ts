import type { TaxType, VoucherType } from '@lekhapal/workbook';
import type { TaxableLine } from './hsnAnalysis';
import { isCashOrBankRole, isPartyRole, type LedgerRole } from './ledgerRoles';
import { MAIN_LEDGER_SIGNS } from './mainLedger';
import { PAISE_PER_RUPEE } from './money';

export interface LedgerClassification {
  role: LedgerRole;
  taxType?: TaxType | null;
}

/**
 * What an entry of an invoice stands for. `settlement` is an amount owed or paid by the party,
 * `trade` is on a sales or purchase ledger, and `adjustment` is round-off, TDS, TCS or an amount
 * paid on the party's behalf.
 */
export type InvoiceEntryKind =
  | 'settlement'
  | 'trade'
  | 'taxedCharge'
  | 'untaxedCharge'
  | 'adjustment'
  | TaxType;

export function getInvoiceEntryKind(
  entry: TaxableLine & { ledgerId: string },
  { role, taxType }: LedgerClassification,
  voucherType: VoucherType,
  mainLedgerId: string | null,
): InvoiceEntryKind {
  if (entry.ledgerId === mainLedgerId) {
    return 'settlement';
  }
  if (taxType) {
    return taxType;
  }
  if (role === 'sales' || role === 'purchase') {
    return 'trade';
  }
  if (isPartyRole(role) || isCashOrBankRole(role)) {
    const isOnMainSide = entry.amount * MAIN_LEDGER_SIGNS[voucherType] > 0;
    return isOnMainSide ? 'settlement' : 'adjustment';
  }
  if (entry.hsn || entry.gstRate) {
    return 'taxedCharge';
  }
  return role === 'tax' || Math.abs(entry.amount) < PAISE_PER_RUPEE
    ? 'adjustment'
    : 'untaxedCharge';
}
