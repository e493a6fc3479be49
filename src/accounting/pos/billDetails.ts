export const PAYMENT_MODES = ['cash', 'bank', 'credit'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

/** A copy of the party's ledger at the time of billing. */
export interface BillParty {
  ledgerId: string;
  name: string;
  address: string | null;
  state: string | null;
  gstin: string | null;
}

/** The four numbers are text as typed, so that a draft also keeps an incomplete one. */
export interface BillLine {
  /** Null for goods or a service that Tally has no stock item for. */
  itemId: string | null;
  name: string;
  unit: string | null;
  hsn: string | null;
  /** In rupees, without tax. The default of `rate`. */
  lastSaleRate: number | null;
  quantity: string;
  rate: string;
  discountPercent: string;
  gstRate: string;
}

/** The values of the bill form. */
export interface BillDetails {
  party: BillParty | null;
  /** Empty if the bill has a party, as is `walkInMobileNumber`. */
  walkInName: string;
  /** On a saved bill, an E.164 number or empty. */
  walkInMobileNumber: string;
  paymentMode: PaymentMode;
  ratesIncludeTax: boolean;
  lines: BillLine[];
}

export const BLANK_BILL_DETAILS: BillDetails = {
  party: null,
  walkInName: '',
  walkInMobileNumber: '',
  paymentMode: 'cash',
  ratesIncludeTax: false,
  lines: [],
};

/** Empty for a walk-in customer who gave no name. */
export function getCustomerName({ party, walkInName }: BillDetails): string {
  return party?.name ?? walkInName.trim();
}

export function isBlankBill(details: BillDetails): boolean {
  return (
    details.lines.length === 0 &&
    getCustomerName(details) === '' &&
    details.walkInMobileNumber.trim() === ''
  );
}
