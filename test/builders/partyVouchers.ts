const POSTINGS = {
  sales: { counterLedger: 'Sales', partySign: 1 },
  purchase: { counterLedger: 'Purchases', partySign: -1 },
  receipt: { counterLedger: 'Cash', partySign: -1 },
  payment: { counterLedger: 'Cash', partySign: 1 },
};

/** Returns a two-entry voucher for `buildBooks`. `billRef` and `dueDate` go on the party's entry. */
export function createPartyVoucher(
  type,
  party,
  date,
  rupees,
  { billRef, dueDate, ...voucherFields } = {},
) {
  const { counterLedger, partySign } = POSTINGS[type];
  return {
    type,
    date,
    entries: [
      [party, partySign * rupees, { billRef, dueDate }],
      [counterLedger, -partySign * rupees],
    ],
    ...voucherFields,
  };
}
