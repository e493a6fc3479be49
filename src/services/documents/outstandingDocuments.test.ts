import { buildBooks } from '../../../test/builders/buildBooks';
import { createPartyVoucher } from '../../../test/builders/partyVouchers';
import { openTestCompany } from '../../../test/openTestCompany';
import { parseIsoDate } from '../../accounting/dates';
import { buildDocument } from './buildDocument';

it('prints the bills that the message leaves out', async () => {
  const vouchers = Array.from({ length: 12 }, (_, index) =>
    createPartyVoucher('sales', 'Sharma', '2026-09-01', 100, {
      billRef: `BILL-${index + 1}`,
    }),
  );
  const company = await openTestCompany(
    buildBooks({ ledgers: { Sharma: 'Sundry Debtors' }, vouchers }),
  );

  const document = await buildDocument(company, {
    kind: 'partyOutstanding',
    ledgerId: 'Sharma',
    asOfDate: parseIsoDate('2026-09-15'),
  });

  expect(document.message).not.toContain('BILL-12');
  expect(await document.renderHtml('original')).toContain('BILL-12');
});
