import { getInvoiceEntryKind } from './invoiceEntryKinds';
import { isCashOrBankRole, isPartyRole } from './ledgerRoles';
import { negateAmount, sumBy } from './money';
import {
  getLedgerPostings,
  getVoucherParties,
  type VoucherDetail,
  type VoucherEntry,
  type VoucherLedger,
} from './voucherDetail';
import { createUntaxedTotals, isInvoiceType } from './voucherTotals';

const OTHER_CHARGES: VoucherLedger = {
  ledgerId: '',
  name: 'Other Charges',
  role: 'other',
};

function createEntry(
  { ledgerId, name, role }: VoucherLedger,
  amount: number,
): VoucherEntry {
  return {
    ledgerId,
    name,
    role,
    amount,
    taxType: null,
    billRef: null,
    isVisibleToParties: 1,
    hsn: null,
    gstRate: null,
  };
}

/** Lists each field, so that one added to `VoucherDetail` cannot reach a party unnoticed. */
function createExtract(
  voucher: VoucherDetail,
  { ledgerId, name, role }: VoucherLedger,
): VoucherDetail {
  const entries = voucher.entries.filter(entry => entry.ledgerId === ledgerId);
  const amount = sumBy(entries, entry => entry.amount);
  const accounts = getLedgerPostings(voucher.entries).filter(posting =>
    isCashOrBankRole(posting.role),
  );
  // With several accounts, the books do not say which one this party used.
  if (accounts.length === 1 && accounts[0].amount * amount < 0) {
    entries.push(createEntry(accounts[0], negateAmount(amount)));
  }
  return {
    voucherId: voucher.voucherId,
    number: voucher.number,
    type: voucher.type,
    typeName: voucher.typeName,
    date: voucher.date,
    isCancelled: voucher.isCancelled,
    isExtract: true,
    reference: null,
    narration: null,
    printDetails: {},
    namedPartyId: null,
    mainLedger: {
      ledgerId,
      name,
      role,
      address: null,
      state: null,
      gstin: null,
    },
    totals: createUntaxedTotals(ledgerId, Math.abs(amount)),
    entries,
    items: [],
  };
}

/**
 * The only buyer of an invoice gets the whole invoice. Entries for a transporter or a broker are
 * netted with the untaxed charges into one line, in which a commission and its expense cancel out.
 */
function restrictInvoice(
  voucher: VoucherDetail,
  party: VoucherLedger,
): VoucherDetail {
  const { mainLedgerId } = voucher.totals;
  const entries: VoucherEntry[] = [];
  let otherAmount = 0;
  for (const entry of voucher.entries) {
    const kind = getInvoiceEntryKind(entry, entry, voucher.type, mainLedgerId);
    const isOtherParty =
      isPartyRole(entry.role) && entry.ledgerId !== party.ledgerId;
    if (isOtherParty && kind === 'settlement') {
      return createExtract(voucher, party);
    }
    if (isOtherParty || kind === 'untaxedCharge') {
      otherAmount += entry.amount;
    } else {
      entries.push(entry);
    }
  }
  entries.push(createEntry(OTHER_CHARGES, otherAmount));
  return { ...voucher, narration: null, entries };
}

/** True if another ledger is on the party's side, such as wages paid in the same voucher. */
function hasOtherPostingOnSide(
  voucher: VoucherDetail,
  ledgerId: string,
): boolean {
  const postings = getLedgerPostings(voucher.entries);
  const partyAmount =
    postings.find(posting => posting.ledgerId === ledgerId)?.amount ?? 0;
  return postings.some(
    posting =>
      posting.ledgerId !== ledgerId && posting.amount * partyAmount >= 0,
  );
}

function hasPrivateEntry(
  { entries }: VoucherDetail,
  ledgerId: string,
): boolean {
  return entries.some(
    entry => entry.ledgerId !== ledgerId && !entry.isVisibleToParties,
  );
}

function hasOtherNamedParty(
  { namedPartyId }: VoucherDetail,
  ledgerId: string,
): boolean {
  return namedPartyId !== null && namedPartyId !== ledgerId;
}

function isInvoiceParty(voucher: VoucherDetail, ledgerId: string): boolean {
  return (
    ledgerId === voucher.totals.mainLedgerId &&
    !hasOtherNamedParty(voucher, ledgerId)
  );
}

/** True if the voucher has a party, and lines that are not that party's business. */
export function isSharedVoucher(voucher: VoucherDetail): boolean {
  const parties = getVoucherParties(voucher);
  if (parties.length !== 1) {
    return parties.length > 1;
  }
  const [{ ledgerId }] = parties;
  return isInvoiceType(voucher.type)
    ? !isInvoiceParty(voucher, ledgerId)
    : hasOtherPostingOnSide(voucher, ledgerId) ||
        hasPrivateEntry(voucher, ledgerId);
}

/**
 * Returns what the party `ledgerId` may see of `voucher`, or null if it is not one of its parties.
 * A shared voucher never keeps its narration, which can describe the others.
 */
export function restrictVoucherToParty(
  voucher: VoucherDetail,
  ledgerId: string,
): VoucherDetail | null {
  const party = getVoucherParties(voucher).find(
    ledger => ledger.ledgerId === ledgerId,
  );
  if (!party) {
    return null;
  }
  if (!isSharedVoucher(voucher)) {
    return voucher;
  }
  return isInvoiceType(voucher.type) && isInvoiceParty(voucher, ledgerId)
    ? restrictInvoice(voucher, party)
    : createExtract(voucher, party);
}
