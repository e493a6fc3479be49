import { parseIsoDate } from '../../../src/accounting/dates';
import {
  convertObjects,
  findByName,
  renderLedger,
} from '../../../test/exporter/tallyFiles';

async function convertLedger(
  fields,
  name = 'Party',
  groupName = 'Sundry Debtors',
) {
  return findByName(
    (await convertObjects(renderLedger(name, groupName, fields))).ledgers,
    name,
  );
}

describe('a ledger', () => {
  it('that is the renamed Profit & Loss A/c has the standard name and no group', async () => {
    const { ledgers } = await convertObjects(
      renderLedger('Surplus', '\x04 Primary', {
        RESERVEDNAME: 'Profit & Loss A/c',
      }),
    );

    expect(findByName(ledgers, 'Profit & Loss A/c').groupId).toBeUndefined();
  });

  it('is not merged with another whose name differs by a line break', () =>
    expect(
      convertObjects(
        renderLedger('A', 'Provisions', { GUID: '1' }),
        renderLedger('A\r\n', 'Provisions', { GUID: '2' }),
      ),
    ).rejects.toThrow('two masters are named "A"'));

  it('with a foreign opening balance has its rupee value', async () => {
    const { openingBalance } = await convertLedger({
      OPENINGBALANCE: '-$448.44 @ ₹82.99/$ = -₹37216.04',
    });

    expect(openingBalance).toBe(3_721_604);
  });

  it.each([
    ['CGST', 'cgst'],
    ['Central Tax', 'cgst'],
    ['SGST/UTGST', 'sgst'],
    ['State Tax', 'sgst'],
    ['UT Tax', 'sgst'],
    ['IGST', 'igst'],
    ['Integrated Tax', 'igst'],
    ['Cess', 'cess'],
  ])('with the duty head %s is %s', async (dutyHead, taxType) => {
    expect(
      (await convertLedger({ GSTDUTYHEAD: dutyHead }, 'Tax', 'Duties & Taxes'))
        .taxType,
    ).toBe(taxType);
  });

  it.each([
    ['Output C.G.S.T. 9%', 'Duties & Taxes', 'cgst'],
    ['INPUT_SGST@9', 'Duties & Taxes', 'sgst'],
    ['OutputIGST18', 'Duties & Taxes', 'igst'],
    ['Output Tax', 'Duties & Taxes', undefined],
    ['Sales GST', 'Duties & Taxes', undefined],
    ['Excess TDS', 'Duties & Taxes', undefined],
    ['IGST Sales', 'Sales Accounts', undefined],
  ])(
    'named %s under %s, with no duty head, is %s',
    async (name, groupName, taxType) => {
      expect((await convertLedger({}, name, groupName)).taxType).toBe(taxType);
    },
  );

  it.each([
    [
      { LEDGERMOBILE: '98765 43210', LEDGERCOUNTRYISDCODE: '+91' },
      ['+919876543210'],
    ],
    [
      { LEDGERMOBILE: '09876543210 / 9123456780' },
      ['+919876543210', '+919123456780'],
    ],
    [
      { LEDGERMOBILE: '2025550143', LEDGERCOUNTRYISDCODE: '+1' },
      ['+12025550143'],
    ],
    [
      { LEDGERMOBILE: '+971501234567', LEDGERCOUNTRYISDCODE: '+971' },
      ['+971501234567'],
    ],
    [
      {
        CONTACTDETAILS: [
          { PHONENUMBER: '9876543210', ISDEFAULTWHATSAPPNUM: true },
        ],
      },
      ['+919876543210'],
    ],
    [{ LEDGERMOBILE: '12345' }, []],
  ])('with %j has the mobile numbers %j', async (fields, expected) => {
    const { mobileNumbers } = await convertLedger(fields);

    expect(mobileNumbers).toEqual(expected);
  });

  it.each([
    [
      'the newest rows of its dated lists',
      {
        PARTYGSTIN: 'stale',
        LEDGSTREGDETAILS: [
          { APPLICABLEFROM: '20251001', GSTIN: '29A' },
          { APPLICABLEFROM: '20250401', GSTIN: '27A' },
        ],
        LEDMAILINGDETAILS: [
          {
            APPLICABLEFROM: '20250401',
            ADDRESS: ['1 MG Road', 'Mysuru'],
            STATE: 'Karnataka',
            PINCODE: '570001',
          },
        ],
      },
    ],
    [
      'the fields of an older release',
      {
        PARTYGSTIN: '29A',
        ADDRESS: ['1 MG Road', 'Mysuru'],
        LEDSTATENAME: 'Karnataka',
        PINCODE: '570001',
        LEDGSTREGDETAILS: [],
      },
    ],
  ])('takes its GSTIN and address from %s', async (_, fields) => {
    expect(await convertLedger(fields)).toMatchObject({
      gstin: '29A',
      address: '1 MG Road\nMysuru - 570001',
      state: 'Karnataka',
    });
  });

  it('has its own bill allocations as opening bills', async () => {
    const bill = {
      NAME: 'B-7',
      BILLDATE: '20260310',
      BILLCREDITPERIOD: '30 Days',
      OPENINGBALANCE: '-400.00',
    };

    const { openingBills } = await convertObjects(
      renderLedger('Sharma', '', { BILLALLOCATIONS: [bill] }),
    );

    expect(openingBills).toEqual([
      {
        ledgerId: 'Sharma',
        billRef: 'B-7',
        date: parseIsoDate('2026-03-10'),
        amount: 40_000,
        dueDate: parseIsoDate('2026-04-09'),
      },
    ]);
  });

  it('has its closing values as balances, but not its undated CLOSINGBALANCE', async () => {
    const ledger = renderLedger('Stock', 'Stock-in-Hand', {
      CLOSINGBALANCE: '-1.00',
      LEDGERCLOSINGVALUES: [{ DATE: '20270331', AMOUNT: '-900.00' }],
    });

    const { ledgerBalances } = await convertObjects(ledger);

    expect(ledgerBalances).toEqual([
      { ledgerId: 'Stock', date: parseIsoDate('2027-03-31'), amount: 90_000 },
    ]);
  });
});
