/** The largest company that the app accepts. */
export const LIMITS = {
  voucherCount: 300_000,
  ledgerCount: 50_000,
  itemCount: 50_000,
  /** Applies to a voucher's entries and to its inventory lines separately. */
  voucherLineCount: 5_000,
  groupDepth: 32,
} as const;
