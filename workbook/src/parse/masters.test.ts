import {
  buildEditedSheets,
  buildSheets,
} from '../../../test/builders/handMadeWorkbook';
import { catchIssues } from '../../../test/parseWorkbook';
import { parseMasters } from './masters';

function getMasterErrors(sheets) {
  return catchIssues(() => parseMasters(sheets));
}

function parseFirstGroup(cells) {
  return parseMasters(buildEditedSheets({ Groups: cells })).masters.groups[0];
}

describe('groups', () => {
  it.each([
    [{ name: 'cash in hand' }, 'Cash-in-Hand'],
    [{ name: 'Loans and Advances (Asset)' }, 'Loans & Advances (Asset)'],
    [{ name: 'Customers', reservedName: 'SUNDRY DEBTORS' }, 'Sundry Debtors'],
    [{ name: 'North Zone' }, 'North Zone'],
  ])('gives %p the reservedName %p', (cells, expected) => {
    expect(parseFirstGroup(cells).reservedName).toBe(expected);
  });

  it.each([
    ['its parent', { name: 'Exports', parentId: 'income' }, true],
    ['its reservedName', { name: 'Direct Incomes', parentId: '' }, true],
    [
      'its own cell',
      { name: 'Exports', parentId: 'income', affectsGrossProfit: 'No' },
      false,
    ],
    ['the default', { name: 'Grants', parentId: '' }, false],
  ])('takes affectsGrossProfit from %s', (_, cells, expected) => {
    expect(
      parseFirstGroup({ ...cells, nature: 'income' }).affectsGrossProfit,
    ).toBe(expected);
  });

  it.each([
    ['unknownGroup', 'parentId', 'absent'],
    ['groupCycle', 'parentId', 'debtors'],
    ['natureMismatch', 'nature', 'Expense'],
    ['invalidChoice', 'nature', 'equity'],
  ])('reports %s once, at its cell', (code, column, value) => {
    const sheets = buildEditedSheets({ Groups: { [column]: value } });

    expect(getMasterErrors(sheets)).toMatchObject([
      { code, sheet: 'Groups', row: 2, column, value },
    ]);
  });

  it('reports the members of a cycle and not their descendants', () => {
    const sheets = buildSheets();
    sheets.Groups.push(
      ['a', 'A', 'b', 'asset'],
      ['b', 'B', 'a', 'asset'],
      ['c', 'C', 'a', 'asset'],
    );

    expect(getMasterErrors(sheets)).toMatchObject([
      { code: 'groupCycle', row: 5 },
      { code: 'groupCycle', row: 6 },
    ]);
  });
});

describe('ledgers', () => {
  it.each(['Profit & Loss A/c', 'profit and loss account', 'P&L'])(
    'allows %p to have no group',
    name => {
      expect(
        getMasterErrors(buildEditedSheets({ Ledgers: { name, groupId: '' } })),
      ).toEqual([]);
    },
  );

  it.each([
    [{ groupId: '' }, { code: 'missingValue', row: 2, column: 'groupId' }],
    [
      { groupId: 'toString' },
      { code: 'unknownGroup', row: 2, value: 'toString' },
    ],
    [{ id: 'sales' }, { code: 'duplicateId', row: 3, value: 'sales' }],
  ])('refuses %p', (cells, expected) => {
    expect(
      getMasterErrors(buildEditedSheets({ Ledgers: cells })),
    ).toMatchObject([expected]);
  });

  it('reads a mobile number from a numeric cell', () => {
    const { masters } = parseMasters(
      buildEditedSheets({ Ledgers: { 'Mobile No.': 9_876_543_210 } }),
    );

    expect(masters.ledgers[0].mobileNumbers).toEqual(['+919876543210']);
  });

  it('only warns about an unreadable mobile number', () => {
    const { warnings } = parseMasters(
      buildEditedSheets({ Ledgers: { mobile: '12ab' } }),
    );

    expect(warnings).toEqual([
      {
        code: 'unreadableMobile',
        sheet: 'Ledgers',
        row: 2,
        column: 'mobile',
        value: '12ab',
      },
    ]);
  });

  it('refuses an opening bill of an unknown ledger', () => {
    const sheets = buildSheets({
      OpeningBills: [
        ['ledgerId', 'billRef', 'date', 'amount'],
        ['verma', 1, 46000, 5],
      ],
    });

    expect(getMasterErrors(sheets)).toMatchObject([
      { code: 'unknownLedger', sheet: 'OpeningBills' },
    ]);
  });
});

describe('stock', () => {
  it('reads openingQty under its unabbreviated header', () => {
    const { masters } = parseMasters(
      buildEditedSheets({ StockItems: { 'Opening Quantity': 2 } }),
    );

    expect(masters.stockItems[0].openingQuantity).toBe(20_000);
  });

  it('adds the stock groups that have no row', () => {
    const sheets = {
      ...buildEditedSheets({ StockItems: { groupName: 'Fasteners' } }),
      StockGroups: [
        ['name', 'parentName'],
        ['Wires', 'Electricals'],
      ],
    };

    expect(parseMasters(sheets).masters.stockGroups).toEqual([
      { name: 'Wires', parentName: 'Electricals' },
      { name: 'Electricals' },
      { name: 'Fasteners' },
    ]);
  });

  it('refuses a stock group that is its own parent', () => {
    const sheets = buildSheets({
      StockGroups: [
        ['name', 'parentName'],
        ['Wires', 'Wires'],
      ],
    });

    expect(getMasterErrors(sheets)).toMatchObject([
      { code: 'groupCycle', sheet: 'StockGroups' },
    ]);
  });
});
