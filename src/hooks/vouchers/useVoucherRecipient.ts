import { useState } from 'react';
import { isSharedVoucher } from '../../accounting/partyVoucher';
import {
  getVoucherParties,
  type VoucherDetail,
  type VoucherLedger,
} from '../../accounting/voucherDetail';
import type {
  PartyVouchersRequest,
  VoucherRequest,
} from '../../services/documents/documentRequest';

export interface VoucherRecipient {
  /** Empty unless a party's copy differs from the whole voucher. */
  selectableParties: VoucherLedger[];
  /** Null selects the whole voucher. */
  ledgerId: string | null;
  selectLedger(ledgerId: string | null): void;
  /** The one document that the screen previews, prints, shares and sends. */
  request: VoucherRequest | PartyVouchersRequest;
}

/** A shared voucher starts as the copy of `initialLedgerId` if that is one of its parties. */
export function useVoucherRecipient(
  voucher: VoucherDetail,
  initialLedgerId?: string,
): VoucherRecipient {
  const { voucherId } = voucher;
  const [selectedLedgerId, selectLedger] = useState(initialLedgerId ?? null);
  const parties = getVoucherParties(voucher);
  const isShared = isSharedVoucher(voucher);
  const party = parties.find(
    ({ ledgerId }) => !isShared || ledgerId === selectedLedgerId,
  );
  return {
    selectableParties: isShared ? parties : [],
    ledgerId: party?.ledgerId ?? null,
    selectLedger,
    request: party
      ? {
          kind: 'partyVouchers',
          ledgerId: party.ledgerId,
          voucherIds: [voucherId],
        }
      : { kind: 'voucher', voucherId },
  };
}
