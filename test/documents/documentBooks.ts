import { getVoucherDetail } from '../../src/services/vouchers/voucherDetail';
import { buildBooks } from '../builders/buildBooks';
import { openTestCompany } from '../openTestCompany';

/** 950 characters that compress as badly as a signed token. */
export const QR_PAYLOAD = Buffer.from(
  Array.from({ length: 712 }, (_, index) => (index * index * 31 + index) % 251),
).toString('base64url');

export const LOCAL_SALE = {
  id: 'sale',
  date: '2026-04-05',
  type: 'sales',
  number: '142',
  narration: 'Pays late',
  entries: { Sharma: 1180, Sales: -1000, CGST: -90, SGST: -90 },
  items: [{ item: 'Bolt', quantity: 10, rate: 100 }],
};

export const E_INVOICE = {
  ...LOCAL_SALE,
  printDetails: {
    irn: 'a5c1'.repeat(16),
    ackNo: '112010036563310',
    qrPayload: QR_PAYLOAD,
    ewayNo: '331001234567',
    dispatch: { carrier: 'Speed Carriers', orderDate: '2026-04-02' },
    eway: { vehicleNumber: 'MH12AB1234', distanceKm: '210' },
  },
};

export const SHARED_RECEIPT = {
  id: 'receipt',
  date: '2026-05-01',
  type: 'receipt',
  number: '7',
  narration: 'Collected from Sharma and Verma',
  entries: [
    ['Bank', 1033],
    ['Sharma', -611, { billRef: 'S-1' }],
    ['Verma', -422, { billRef: 'V-9' }],
  ],
};

/** Builds the books of a registered trader with two customers and a supplier. `journal` adds to them. */
export function buildDocumentBooks(vouchers, journal = {}) {
  return buildBooks({
    company: {
      gstin: '27AAACT1234A1Z5',
      pan: 'AAACT1234A',
      bankName: 'Example Bank',
      bankAccountNumber: '001234567890',
      bankIfsc: 'EXMP0001234',
      ...journal.company,
    },
    ledgers: {
      Sharma: {
        group: 'Sundry Debtors',
        mobile: '9876543210',
        address: '22 Station Road',
        gstin: '27ABCPS1234F1Z5',
      },
      Verma: 'Sundry Debtors',
      Gupta: 'Sundry Creditors',
      ...journal.ledgers,
    },
    items: {
      Bolt: { unit: 'Nos', hsn: '7318', gstRate: 18 },
      ...journal.items,
    },
    vouchers,
  });
}

export function openDocumentCompany(
  vouchers,
  journal = {},
  dependencyOverrides = {},
) {
  return openTestCompany(
    buildDocumentBooks(vouchers, journal),
    dependencyOverrides,
  );
}

/** Imports one voucher, a sale unless it says otherwise, and returns its `VoucherDetail`. */
export async function importVoucher(voucher, journal = {}) {
  const company = await openDocumentCompany(
    [{ date: '2026-04-05', type: 'sales', ...voucher, id: 'voucher' }],
    journal,
  );
  return getVoucherDetail(company, 'voucher');
}
