import { buildRateDetails } from '../../../dev/tally/voucherObjects';
import { formatIsoDate } from '../../../src/accounting/dates';
import {
  buildEntry,
  buildOutwardLine,
  convertObjects,
  convertVoucher,
  renderLedger,
  renderSale,
  renderVoucher,
} from '../../../test/exporter/tallyFiles';

function listPostings(voucher) {
  return voucher.entries.map(entry => [entry.ledgerId, entry.amount / 100]);
}

describe('entries', () => {
  const invoiceFields = {
    LEDGERENTRIES: [buildEntry('Sharma', '-300.00')],
    ALLINVENTORYENTRIES: [100, 200].map(rupees =>
      buildOutwardLine(1, rupees, {
        ACCOUNTINGALLOCATIONS: [buildEntry('Sales', rupees)],
      }),
    ),
  };

  it('take their side from the sign of AMOUNT, not from ISDEEMEDPOSITIVE', async () => {
    const voucher = await convertVoucher(
      renderSale(500, {}, { ISDEEMEDPOSITIVE: false }),
    );

    expect(listPostings(voucher)).toEqual([
      ['Sharma', 500],
      ['Sales', -500],
    ]);
  });

  it('with an empty amount are zero', async () => {
    const voucher = await convertVoucher(
      renderVoucher('Journal', {
        ALLLEDGERENTRIES: [buildEntry('Cash', '')],
      }),
    );

    expect(listPostings(voucher)).toEqual([['Cash', 0]]);
  });

  it.each([
    [
      'ALLLEDGERENTRIES alone when the other lists repeat it',
      renderSale(300, invoiceFields),
    ],
    [
      'LEDGERENTRIES and the items when ALLLEDGERENTRIES is a placeholder',
      renderVoucher('Sales', { ALLLEDGERENTRIES: [], ...invoiceFields }),
    ],
  ])('come from %s', async (_, voucherXml) => {
    const voucher = await convertVoucher(voucherXml);

    expect(listPostings(voucher)).toEqual([
      ['Sharma', 300],
      ['Sales', -300],
    ]);
  });

  it('of a payroll voucher include the pay heads listed under its employees', async () => {
    const employee = {
      PAYHEADALLOCATIONS: [{ PAYHEADNAME: 'Basic Pay', AMOUNT: '-400.00' }],
    };
    const payroll = renderVoucher('Payroll', {
      LEDGERENTRIES: [buildEntry('Cash', 800)],
      CATEGORYENTRY: [{ EMPLOYEEENTRIES: [employee, employee] }],
    });

    const voucher = await convertVoucher(
      renderLedger('Basic Pay', 'Indirect Expenses'),
      payroll,
    );

    expect(listPostings(voucher)).toEqual([
      ['Cash', -800],
      ['Basic Pay', 800],
    ]);
  });

  it('have one row for each bill and one for the rest', async () => {
    const bills = [
      { NAME: 'A', AMOUNT: -100 },
      { NAME: 'B', AMOUNT: -250 },
      { BILLTYPE: 'On Account', AMOUNT: -150 },
    ];

    const { entries } = await convertVoucher(
      renderSale(500, {}, { BILLALLOCATIONS: bills }),
    );

    expect(
      entries.slice(0, 3).map(entry => [entry.billRef, entry.amount]),
    ).toEqual([
      ['A', 10_000],
      ['B', 25_000],
      [undefined, 15_000],
    ]);
  });

  it.each([
    ['30 Days', '20260131', '2026-03-02'],
    ['2 Weeks', '20260131', '2026-02-14'],
    ['1 Months', '20260131', '2026-02-28'],
    ['15-Jun-26', '20260131', '2026-06-15'],
    ['10 Days', undefined, '2026-04-15'],
  ])(
    'with the credit period %s and BILLDATE %s are due on %s',
    async (creditPeriod, billDate, expected) => {
      const bill = {
        NAME: 'A',
        AMOUNT: -500,
        BILLDATE: billDate,
        BILLCREDITPERIOD: creditPeriod,
      };

      const { entries } = await convertVoucher(
        renderSale(500, {}, { BILLALLOCATIONS: [bill] }),
      );

      expect(formatIsoDate(entries[0].dueDate)).toBe(expected);
    },
  );

  it.each([
    ['a service', {}, ['9983', 18]],
    ['items', invoiceFields, [undefined, undefined]],
  ])(
    "for %s have the ledger's HSN and rate only if no item carries them",
    async (_, fields, expected) => {
      const ledger = renderLedger('Sales', '', {
        HSNDETAILS: [{ HSNCODE: '9983' }],
        GSTDETAILS: [
          { STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(18) }] },
        ],
      });

      const { hsn, gstRate } = (
        await convertVoucher(ledger, renderSale(300, fields))
      ).entries[1];

      expect([hsn, gstRate]).toEqual(expected);
    },
  );

  it('that do not balance are an error that names the voucher', () =>
    expect(
      convertObjects(renderSale(500, {}, { AMOUNT: -499 })),
    ).rejects.toThrow(
      /2\.xml, line 3: Sales 1 of 5-Apr-26: .* differ by ₹1\.00/,
    ));

  it('name each missing ledger once', async () => {
    const sales = ['Verma', 'Verma', 'Khan'].map(name =>
      renderSale(1, {}, { LEDGERNAME: name }),
    );

    const error = await convertObjects(...sales).catch(reason => reason);

    expect(error.message.match(/the ledger "\w+"/g)).toEqual([
      'the ledger "Verma"',
      'the ledger "Khan"',
    ]);
  });

  it("beyond the app's limit are an error that names the voucher", () =>
    expect(
      convertObjects(
        renderVoucher('Journal', {
          ALLLEDGERENTRIES: Array(5001).fill(buildEntry('Cash', 0)),
        }),
      ),
    ).rejects.toThrow(/Vouchers 2026-04, "1".*limit 5000/));
});
