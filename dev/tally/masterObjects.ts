import {
  type Books,
  findPredefinedGroup,
  PROFIT_AND_LOSS_LEDGER_NAME,
  type TaxType,
} from '@lekhapal/workbook';
import { formatTallyDate } from '../../exporter/src/xml/dates';
import type { Period } from '../../src/accounting/periods';
import { getLedgerBalances, getStockBalances } from './fakeBalances';
import type { FakeCompany } from './fakeCompany';
import {
  formatTallyAmount,
  formatTallyQuantity,
  type TallyFields,
} from './tallyXml';
import {
  buildRateDetails,
  formatCreditPeriod,
  getTypeName,
  TYPE_NAMES,
} from './voucherObjects';

const ROOT_NAME = '\x04 Primary';
const DUTY_HEADS: Record<TaxType, string> = {
  cgst: 'CGST',
  sgst: 'SGST/UTGST',
  igst: 'IGST',
  cess: 'Cess',
};

export function buildCompanyObject({
  books,
  voucherAlterId,
  masterAlterId,
}: FakeCompany): TallyFields {
  const { company } = books;
  return {
    NAME: company.name,
    GUID: company.companyId,
    STARTINGFROM: formatTallyDate(company.fyStart),
    BOOKSFROM: formatTallyDate(company.booksFrom),
    LASTVOUCHERDATE: formatTallyDate(getLastVoucherDate(books)),
    // Tally has no voucher counter for a company that has never held a voucher.
    ALTVCHID: voucherAlterId || undefined,
    ALTMSTID: masterAlterId,
    ISINTEGRATED: company.inventoryIntegrated,
    ADDRESS: company.address?.split('\n'),
    STATENAME: company.state,
    INCOMETAXNUMBER: company.pan,
    EMAIL: company.email,
    PHONENUMBER: company.phone,
  };
}

export function getLastVoucherDate({ vouchers, company }: Books): number {
  return vouchers.reduce(
    (lastDate, voucher) => Math.max(lastDate, voucher.date),
    company.booksFrom,
  );
}

function getGroupName({ groups }: Books, groupId: string | undefined): string {
  return groups.find(group => group.id === groupId)?.name ?? ROOT_NAME;
}

function buildGroups({ books }: FakeCompany): TallyFields[] {
  return books.groups.map(group => ({
    NAME: group.name,
    RESERVEDNAME: findPredefinedGroup(group.reservedName)?.name,
    GUID: group.id,
    PARENT: getGroupName(books, group.parentId),
    ISREVENUE: group.nature === 'income' || group.nature === 'expense',
    ISDEEMEDPOSITIVE: group.nature === 'asset' || group.nature === 'expense',
    AFFECTSGROSSPROFIT: group.affectsGrossProfit,
    PARENTSTRUCTURE: `${group.name}\x03`,
  }));
}

function buildOpeningBills(
  { openingBills }: Books,
  ledgerId: string,
): TallyFields[] {
  return openingBills
    .filter(bill => bill.ledgerId === ledgerId)
    .map(bill => ({
      NAME: bill.billRef,
      BILLDATE: formatTallyDate(bill.date),
      BILLCREDITPERIOD: formatCreditPeriod(bill.date, bill.dueDate),
      OPENINGBALANCE: formatTallyAmount(bill.amount),
    }));
}

function buildLedgers({ books }: FakeCompany, period: Period): TallyFields[] {
  const openingBalances = getLedgerBalances(books, {
    from: period.from,
    to: period.from - 1,
  });
  const closingBalances = getLedgerBalances(books, period);
  const applicableFrom = formatTallyDate(books.company.booksFrom);
  return books.ledgers.map(ledger => ({
    NAME: ledger.name,
    RESERVEDNAME: ledger.groupId ? '' : PROFIT_AND_LOSS_LEDGER_NAME,
    GUID: ledger.id,
    PARENT: getGroupName(books, ledger.groupId),
    OPENINGBALANCE: formatTallyAmount(openingBalances[ledger.id]),
    CLOSINGBALANCE:
      closingBalances[ledger.id] === 0
        ? ''
        : formatTallyAmount(closingBalances[ledger.id]),
    LEDGERMOBILE: ledger.mobileNumbers.join(', ').replaceAll('+91', ''),
    LEDGERCOUNTRYISDCODE: '+91',
    INCOMETAXNUMBER: ledger.pan,
    BILLCREDITPERIOD: formatCreditPeriod(0, ledger.creditDays),
    GSTDUTYHEAD: ledger.taxType && DUTY_HEADS[ledger.taxType],
    LEDGSTREGDETAILS: [{ APPLICABLEFROM: applicableFrom, GSTIN: ledger.gstin }],
    LEDMAILINGDETAILS: [
      {
        APPLICABLEFROM: applicableFrom,
        ADDRESS: ledger.address?.split('\n'),
        STATE: ledger.state,
      },
    ],
    BILLALLOCATIONS: buildOpeningBills(books, ledger.id),
  }));
}

function buildVoucherTypes({ books }: FakeCompany): TallyFields[] {
  const parentNames = new Map([
    ...Object.values(TYPE_NAMES).map(name => [name, name] as const),
    ...books.vouchers.map(
      voucher => [getTypeName(voucher), TYPE_NAMES[voucher.type]] as const,
    ),
  ]);
  return [...parentNames].map(([name, parentName]) => ({
    NAME: name,
    RESERVEDNAME: name === parentName ? name : '',
    GUID: `type-${name}`,
    PARENT: parentName,
  }));
}

function buildStockItems(
  { books, costingMethodsByItemId }: FakeCompany,
  period: Period,
): TallyFields[] {
  const opening = getStockBalances(books, period.from - 1);
  const closing = getStockBalances(books, period.to);
  const applicableFrom = formatTallyDate(books.company.booksFrom);
  return books.stockItems.map(item => ({
    NAME: item.name,
    GUID: item.id,
    PARENT: item.groupName ?? ROOT_NAME,
    BASEUNITS: item.unit ?? '\x04 Not Applicable',
    COSTINGMETHOD: costingMethodsByItemId.get(item.id) ?? 'Avg. Cost',
    OPENINGBALANCE: formatTallyQuantity(opening[item.id].quantity, item.unit),
    OPENINGVALUE: formatTallyAmount(opening[item.id].value),
    CLOSINGBALANCE: formatTallyQuantity(closing[item.id].quantity, item.unit),
    CLOSINGVALUE: formatTallyAmount(closing[item.id].value),
    HSNDETAILS: [{ APPLICABLEFROM: applicableFrom, HSNCODE: item.hsn }],
    GSTDETAILS: [
      {
        APPLICABLEFROM: applicableFrom,
        TAXABILITY: item.gstRate === 0 ? 'Nil Rated' : 'Taxable',
        STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(item.gstRate) }],
      },
    ],
  }));
}

/** By Tally's object type. Opening and closing figures are those of `period`. */
export const MASTER_BUILDERS: Record<
  string,
  (company: FakeCompany, period: Period) => TallyFields[]
> = {
  TaxUnit: ({ books }) => [
    { NAME: 'Default Tax Unit' },
    { NAME: 'GST Registration', GSTREGNUMBER: books.company.gstin },
  ],
  Group: buildGroups,
  Ledger: buildLedgers,
  VoucherType: buildVoucherTypes,
  StockGroup: ({ books }) =>
    books.stockGroups.map(group => ({
      NAME: group.name,
      PARENT: group.parentName ?? ROOT_NAME,
    })),
  StockItem: buildStockItems,
  Godown: ({ godownName }) => [{ NAME: godownName, GUID: 'godown' }],
};
