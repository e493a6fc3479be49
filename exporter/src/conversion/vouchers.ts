import type { Entry, Voucher } from '@lekhapal/workbook';
import { formatRupees, sumBy } from '../../../src/accounting/money';
import { isInvoiceType } from '../../../src/accounting/voucherTotals';
import { inheritTaxDetails } from '../records/tax';
import type {
  EntryRecord,
  LedgerRecord,
  TaxDetails,
  VoucherRecord,
} from '../records/types';
import { describeVoucher } from '../records/voucher';
import type { ConversionContext } from './context';
import { type BatchMovement, convertItemLine } from './inventoryLines';
import { getMasterId } from './masterIndex';
import type { VoucherClass } from './voucherClasses';

type VoucherWithoutEntries = Omit<Voucher, 'entries'>;

/** Only the services and taxed charges of an invoice have tax details. */
function getEntryTaxDetails(
  entry: EntryRecord,
  ledger: LedgerRecord,
  { type, date }: VoucherWithoutEntries,
): TaxDetails {
  if (entry.hasItems || !isInvoiceType(type)) {
    return {};
  }
  const inherited = inheritTaxDetails([ledger], date);
  return {
    hsn: entry.hsn ?? inherited.hsn,
    gstRate: entry.gstRate ?? inherited.gstRate,
  };
}

function checkBalance(
  record: VoucherRecord,
  { diagnostics }: ConversionContext,
): void {
  const difference = sumBy(record.entries, entry => entry.amount);
  if (difference !== 0) {
    diagnostics.addError(
      describeVoucher(record),
      `its debits and credits differ by ${formatRupees(Math.abs(difference))}. Open it in Tally and save it again.`,
    );
  }
}

/** Also marks each ledger that has a foreign amount. */
function convertEntries(
  record: VoucherRecord,
  voucher: VoucherWithoutEntries,
  context: ConversionContext,
): Entry[] {
  checkBalance(record, context);
  return record.entries.flatMap(entry => {
    const { ledgerName, amount, billRef, dueDate, isForeign } = entry;
    const ledger = context.ledgers.findMaster(ledgerName);
    if (!ledger) {
      context.diagnostics.addMissingMaster(
        describeVoucher(record),
        'ledger',
        ledgerName,
      );
      return [];
    }
    ledger.isForeign ||= isForeign;
    return {
      ledgerId: getMasterId(ledger),
      amount,
      billRef,
      dueDate,
      ...getEntryTaxDetails(entry, ledger, voucher),
    };
  });
}

export function convertVoucher(
  record: VoucherRecord,
  voucherClass: VoucherClass,
  context: ConversionContext,
): { voucher: Voucher; movements: BatchMovement[] } {
  const party = context.ledgers.findMaster(record.partyLedgerName);
  const convertedLines = record.itemLines.map(line =>
    convertItemLine(line, record, voucherClass, context),
  );
  const voucher: VoucherWithoutEntries = {
    id: record.id,
    number: record.number,
    type: voucherClass.type,
    date: record.date,
    typeName: record.typeName,
    partyLedgerId: party && getMasterId(party),
    narration: record.narration,
    reference: record.reference,
    cancelled: record.status === 'cancelled',
    printDetails: record.printDetails,
    inventoryLines: convertedLines.map(({ line }) => line),
  };
  // Tally lists entries on a delivery or receipt note, but does not post them.
  const entries =
    voucher.type === 'stock' ? [] : convertEntries(record, voucher, context);
  return {
    voucher: { ...voucher, entries },
    movements: convertedLines.flatMap(line => line.movements),
  };
}
