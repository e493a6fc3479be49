import type { Voucher, VoucherType } from '@lekhapal/workbook';
import { isCashOrBankRole, isPartyRole, type LedgerRole } from './ledgerRoles';

/** The sign of the main ledger's entries in an ordinary voucher of each type. */
export const MAIN_LEDGER_SIGNS: Record<VoucherType, 1 | -1> = {
  sales: 1,
  debitNote: 1,
  payment: 1,
  journal: 1,
  contra: 1,
  stock: 1,
  purchase: -1,
  creditNote: -1,
  receipt: -1,
};

/** A ledger is `named` by `partyLedgerId`, which is only a hint: on a receipt it is often the bank. */
const RANKS = {
  namedParty: 6,
  party: 5,
  namedLedger: 4,
  cashOrBank: 3,
  partyOnOppositeSide: 2,
  otherLedger: 1,
  otherLedgerOnOppositeSide: 0,
};

function getMainLedgerRank(
  role: LedgerRole,
  isOnMainSide: boolean,
  isNamed: boolean,
): number {
  if (!isOnMainSide) {
    return isPartyRole(role)
      ? RANKS.partyOnOppositeSide
      : RANKS.otherLedgerOnOppositeSide;
  }
  if (isPartyRole(role)) {
    return isNamed ? RANKS.namedParty : RANKS.party;
  }
  if (isNamed) {
    return RANKS.namedLedger;
  }
  return isCashOrBankRole(role) ? RANKS.cashOrBank : RANKS.otherLedger;
}

/** Returns the first of the ledgers with the highest rank. */
export function findMainLedgerId(
  voucher: Voucher,
  getLedger: (ledgerId: string) => { role: LedgerRole },
): string | null {
  const sign = MAIN_LEDGER_SIGNS[voucher.type];
  let mainLedgerId = voucher.partyLedgerId ?? null;
  let highestRank = -1;
  for (const { ledgerId, amount } of voucher.entries) {
    const rank = getMainLedgerRank(
      getLedger(ledgerId).role,
      amount * sign >= 0,
      ledgerId === voucher.partyLedgerId,
    );
    if (rank > highestRank) {
      mainLedgerId = ledgerId;
      highestRank = rank;
    }
  }
  return mainLedgerId;
}
