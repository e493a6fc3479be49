import type {
  Entry,
  EpochDay,
  InventoryLine,
  StockItem,
  Voucher,
  VoucherPrintDetails,
  VoucherType,
} from '@lekhapal/workbook';
import { formatTallyDate } from '../../exporter/src/xml/dates';
import type { FakeCompany } from './fakeCompany';
import {
  formatTallyAmount,
  formatTallyQuantity,
  type TallyFields,
} from './tallyXml';

export const TYPE_NAMES: Record<VoucherType, string> = {
  sales: 'Sales',
  purchase: 'Purchase',
  receipt: 'Receipt',
  payment: 'Payment',
  journal: 'Journal',
  contra: 'Contra',
  creditNote: 'Credit Note',
  debitNote: 'Debit Note',
  stock: 'Stock Journal',
};

export function getTypeName(voucher: Voucher): string {
  return voucher.typeName ?? TYPE_NAMES[voucher.type];
}

export function formatCreditPeriod(
  date: EpochDay,
  dueDate: EpochDay | undefined,
): string {
  return dueDate === undefined ? '' : `${dueDate - date} Days`;
}

/** Tally lists the whole rate and both of its halves. */
export function buildRateDetails(gstRate = 0): TallyFields[] {
  return [
    { GSTRATEDUTYHEAD: 'CGST', GSTRATE: gstRate / 2 },
    { GSTRATEDUTYHEAD: 'SGST/UTGST', GSTRATE: gstRate / 2 },
    { GSTRATEDUTYHEAD: 'IGST', GSTRATE: gstRate },
  ];
}

/** Stands for the flags, zeros and empty lists that make up most of a real voucher line. */
function buildUnusedFields(fieldCount: number): TallyFields {
  const values = [false, '', [], '0', false, '\x04 Not Applicable'];
  return Object.fromEntries(
    Array.from({ length: fieldCount }, (_, index) => [
      `UNUSEDLINEFIELD${index}`,
      values[index % values.length],
    ]),
  );
}

function buildEntry(
  entry: Entry,
  date: EpochDay,
  ledgerName: string | undefined,
): TallyFields {
  const amount = formatTallyAmount(entry.amount);
  const bill = {
    NAME: entry.billRef,
    BILLDATE: formatTallyDate(date),
    BILLCREDITPERIOD: formatCreditPeriod(date, entry.dueDate),
    AMOUNT: amount,
  };
  return {
    LEDGERNAME: ledgerName,
    AMOUNT: amount,
    GSTHSNNAME: entry.hsn,
    BILLALLOCATIONS: entry.billRef ? [bill] : [],
    RATEDETAILS: entry.gstRate ? buildRateDetails(entry.gstRate) : [],
  };
}

function buildItemLine(
  line: InventoryLine,
  type: VoucherType,
  item: StockItem | undefined,
  godownName: string,
): TallyFields {
  const isReturn = type === 'creditNote' || type === 'debitNote';
  const isInward = (line.direction === 'in') !== isReturn;
  return {
    STOCKITEMNAME: item?.name,
    ISDEEMEDPOSITIVE: isInward,
    BASICUSERDESCRIPTION: line.description?.split('\n'),
    GSTHSNNAME: line.hsn,
    RATE: line.rate === undefined ? '' : `${line.rate}/${item?.unit}`,
    DISCOUNT: line.discountPercent,
    AMOUNT: formatTallyAmount(isInward ? line.amount : -line.amount),
    ACTUALQTY: formatTallyQuantity(
      isReturn ? -line.stockQuantity : line.stockQuantity,
      item?.unit,
    ),
    BILLEDQTY: formatTallyQuantity(line.quantity, item?.unit),
    BATCHALLOCATIONS: [
      { GODOWNNAME: godownName, TRACKINGNUMBER: '\x04 Not Applicable' },
    ],
    RATEDETAILS: buildRateDetails(line.gstRate),
  };
}

function buildPrintFields({
  buyer,
  ackDate,
  ...details
}: VoucherPrintDetails = {}): TallyFields {
  return {
    PLACEOFSUPPLY: details.placeOfSupply,
    IRN: details.irn,
    IRNACKNO: details.ackNo,
    IRNACKDATE: ackDate && formatTallyDate(ackDate),
    IRNQRCODE: details.qrPayload,
    EWAYBILLDETAILS: [{ BILLNUMBER: details.ewayNo }],
    PARTYMAILINGNAME: buyer?.name,
    ADDRESS: buyer?.address?.split('\n'),
    PARTYGSTIN: buyer?.gstin,
    STATENAME: buyer?.state,
    CONSIGNEEMAILINGNAME: details.consignee?.name,
    BASICBUYERADDRESS: details.consignee?.address?.split('\n'),
    CONSIGNEEGSTIN: details.consignee?.gstin,
    CONSIGNEESTATENAME: details.consignee?.state,
  };
}

/** Returns a function that builds a voucher with the masters' current names, and with lines only if `hasLines`. */
export function createVoucherBuilder(
  { books, alterIdsByVoucherId, godownName }: FakeCompany,
  hasLines: boolean,
  unusedFieldCount: number,
): (voucher: Voucher) => TallyFields {
  const ledgerNames = new Map(
    books.ledgers.map(ledger => [ledger.id, ledger.name]),
  );
  const itemsById = new Map(books.stockItems.map(item => [item.id, item]));
  const unusedFields = buildUnusedFields(unusedFieldCount);
  return voucher => {
    const { entries, inventoryLines } =
      hasLines && !voucher.cancelled
        ? voucher
        : { entries: [], inventoryLines: [] };
    return {
      DATE: formatTallyDate(voucher.date),
      GUID: voucher.id,
      ALTERID: alterIdsByVoucherId.get(voucher.id),
      VOUCHERTYPENAME: getTypeName(voucher),
      VOUCHERNUMBER: voucher.number,
      PARTYLEDGERNAME: ledgerNames.get(voucher.partyLedgerId ?? ''),
      AMOUNT: formatTallyAmount(voucher.entries[0]?.amount ?? 0),
      NARRATION: voucher.narration,
      REFERENCE: voucher.reference,
      ISCANCELLED: voucher.cancelled,
      ...buildPrintFields(voucher.printDetails),
      ALLLEDGERENTRIES: entries.map(entry => ({
        ...unusedFields,
        ...buildEntry(entry, voucher.date, ledgerNames.get(entry.ledgerId)),
      })),
      ALLINVENTORYENTRIES: inventoryLines.map(line => ({
        ...unusedFields,
        ...buildItemLine(
          line,
          voucher.type,
          itemsById.get(line.itemId),
          godownName,
        ),
      })),
    };
  };
}
