import { saveVoucher } from '../../dev/tally/fakeCompany';
import {
  isFullVoucherRequest,
  isVoucherListRequest,
  setUpExporter,
} from './setUpExporter';
import { buildSale } from './tradingBooks';

const fixture = setUpExporter();

function isVoucherRequest(request) {
  return request.type === 'Voucher';
}

function truncateResponses(isTruncated, fault = 'missingObject') {
  fixture.tally.interceptRequest = request =>
    isTruncated(request) ? fault : undefined;
}

beforeEach(async () => {
  await fixture.exportBooks();
  saveVoucher(fixture.company, buildSale('june-sale', '2026-06-15', 700));
});

it.each([
  ['the voucher list', 'missingObject', isVoucherListRequest],
  ['the voucher list', 'unclosedXml', isVoucherListRequest],
  ["a month's vouchers", 'missingObject', isFullVoucherRequest],
  ["a month's vouchers", 'unclosedXml', isFullVoucherRequest],
  ["a month's vouchers", 'disconnect', isFullVoucherRequest],
  ['the list and the month alike', 'missingObject', isVoucherRequest],
  [
    'the ledgers',
    'missingObject',
    request => request.tags.includes('LEDGERMOBILE'),
  ],
  [
    'the groups',
    'missingObject',
    request => request.tags.includes('ISREVENUE'),
  ],
  [
    'the balances',
    'missingObject',
    request => request.tags.includes('CLOSINGBALANCE'),
  ],
])(
  'deletes nothing when %s has the fault %s',
  async (_, fault, isTruncated) => {
    const expectedSheets = fixture.getSheets();
    truncateResponses(isTruncated, fault);

    const result = await fixture.runCommand();

    expect(result).toMatchObject({
      exitCode: 3,
      errorOutput: expect.stringContaining('Tally sent an incomplete list'),
    });
    expect(fixture.getSheets()).toEqual(expectedSheets);
  },
);

it('exports every voucher once the responses are complete again', async () => {
  truncateResponses(isVoucherRequest);
  await fixture.runCommand();
  truncateResponses(() => false);

  await fixture.exportBooks();

  expect(fixture.getDriveBooks().vouchers).toHaveLength(5);
});

it("accepts with --replace a deletion that Tally's balances do not confirm", async () => {
  truncateResponses(isVoucherRequest);

  await fixture.exportBooks(['--replace']);

  expect(fixture.getDriveBooks().vouchers).toHaveLength(3);
});
