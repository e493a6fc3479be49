import { hashText } from '../hashText';
import {
  LEDGER_BALANCES_SHEET,
  STOCK_BALANCES_SHEET,
} from '../sheets/balanceSheets';
import {
  COMPANY_KEYS,
  COMPANY_SHEET,
  EXPORT_STATUS_KEYS,
  FORMAT_VERSION,
  MANIFEST_SHEET,
  VERSION_KEYS,
  type KeyValueRow,
} from '../sheets/controlSheets';
import type { SheetDefinition } from '../sheets/definition';
import {
  GROUPS_SHEET,
  LEDGERS_SHEET,
  OPENING_BILLS_SHEET,
  STOCK_GROUPS_SHEET,
  STOCK_ITEMS_SHEET,
} from '../sheets/masterSheets';
import { CONTROL_KINDS } from '../sheets/titles';
import type {
  Balances,
  Books,
  Company,
  ExportStatus,
  ManifestRow,
  Masters,
  WorkbookSheets,
} from '../types';
import { groupVouchersByPartition, serializePartition } from './partitions';
import { writeSheet } from './writeSheet';

function createKeyValueRows<Values>(
  keys: SheetDefinition<Values>,
  values: NoInfer<Values>,
): KeyValueRow[] {
  return keys.columns
    .filter(({ field }) => values[field] !== undefined)
    .map(({ field, header, codec }) => ({
      key: header,
      value: codec.format(values[field]),
    }));
}

export function serializeCompany(
  company: Company,
  exportStatus: ExportStatus,
): WorkbookSheets {
  return writeSheet(COMPANY_SHEET, [
    ...createKeyValueRows(VERSION_KEYS, { formatVersion: FORMAT_VERSION }),
    ...createKeyValueRows(COMPANY_KEYS, company),
    ...createKeyValueRows(EXPORT_STATUS_KEYS, exportStatus),
  ]);
}

export function serializeMasters(masters: Masters): WorkbookSheets {
  const ledgerRows = masters.ledgers.map(ledger => ({
    ...ledger,
    mobile: ledger.mobileNumbers.join(', '),
  }));
  return {
    ...writeSheet(GROUPS_SHEET, masters.groups),
    ...writeSheet(LEDGERS_SHEET, ledgerRows),
    ...writeSheet(STOCK_GROUPS_SHEET, masters.stockGroups),
    ...writeSheet(STOCK_ITEMS_SHEET, masters.stockItems),
    ...writeSheet(OPENING_BILLS_SHEET, masters.openingBills),
  };
}

export function serializeBalances(balances: Balances): WorkbookSheets {
  return {
    ...writeSheet(LEDGER_BALANCES_SHEET, balances.ledgerBalances),
    ...writeSheet(STOCK_BALANCES_SHEET, balances.stockBalances),
  };
}

/** Returns a row for each serialized sheet except Company and Manifest. */
export function createManifestRows(sheets: WorkbookSheets): ManifestRow[] {
  return Object.entries(sheets)
    .filter(([title]) => !CONTROL_KINDS.some(kind => kind === title))
    .map(([sheet, rows]) => ({
      sheet,
      rowCount: rows.length - 1,
      digest: hashText(JSON.stringify(rows)),
    }));
}

export function serializeManifest(
  manifestRows: readonly ManifestRow[],
): WorkbookSheets {
  return writeSheet(MANIFEST_SHEET, manifestRows);
}

/** Returns every sheet but the Manifest, whose digests take most of the time of `serializeBooks`. */
export function serializeBooksWithoutManifest(
  books: Books,
  exportStatus: ExportStatus = {},
): WorkbookSheets {
  const sheets = {
    ...serializeCompany(books.company, exportStatus),
    ...serializeMasters(books),
    ...serializeBalances(books),
  };
  groupVouchersByPartition(books.vouchers).forEach(
    (vouchers, partitionName) => {
      Object.assign(sheets, serializePartition(partitionName, vouchers));
    },
  );
  return sheets;
}

/** Returns the whole workbook, with a partition for each month and a Manifest. */
export function serializeBooks(
  books: Books,
  exportStatus?: ExportStatus,
): WorkbookSheets {
  const sheets = serializeBooksWithoutManifest(books, exportStatus);
  return { ...sheets, ...serializeManifest(createManifestRows(sheets)) };
}
