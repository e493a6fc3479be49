import { buildBooks } from './buildBooks';
import { createPartyVoucher } from './partyVouchers';

/**
 * On 2026-09-15, the fake clock's date, Sharma owes 1,000 overdue and 500 not yet due, anand owes
 * 2,000 overdue, Verma has paid an advance of 300, and Gupta is owed 700.
 */
export function buildOutstandingBooks() {
  return buildBooks({
    company: { upiId: 'test@upi' },
    groups: { 'North Zone': 'Sundry Debtors', Delhi: 'North Zone' },
    ledgers: {
      Sharma: { group: 'Delhi', mobile: '9876543210', creditDays: 30 },
      anand: 'Sundry Debtors',
      Verma: 'Sundry Debtors',
      Gupta: { group: 'Sundry Creditors', mobile: '9000000001, 9000000002' },
    },
    items: {
      Bolt: {
        hsn: '7318',
        gstRate: 18,
        openingQuantity: 10,
        openingValue: 800,
      },
    },
    vouchers: [
      createPartyVoucher('sales', 'Sharma', '2026-06-01', 1000, {
        billRef: 'S-1',
      }),
      createPartyVoucher('sales', 'Sharma', '2026-09-05', 500, {
        billRef: 'S-2',
      }),
      createPartyVoucher('sales', 'anand', '2026-08-01', 2000, {
        billRef: 'S-3',
      }),
      createPartyVoucher('receipt', 'Verma', '2026-09-01', 300),
      createPartyVoucher('purchase', 'Gupta', '2026-07-01', 700, {
        billRef: 'P-1',
      }),
      createPartyVoucher('receipt', 'anand', '2026-10-01', 2000, {
        billRef: 'S-3',
      }),
    ],
  });
}
