import { randomUUID } from 'node:crypto';
import {
  type Company,
  createManifestRows,
  type ExportStatus,
  getPartitionName,
  type ManifestRow,
  serializeBalances,
  serializeCompany,
  serializeManifest,
  serializeMasters,
  serializePartition,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import { getLocalDate } from '../../../src/accounting/dates';
import type { CompanyRecords } from '../records/types';
import { type CompressedSheets, compressSheets } from './compressedSheets';
import { convertBooks } from './convertBooks';
import { checkSheets } from './checkSheets';

export interface ExportedWorkbook {
  company: Company;
  exportStatus: Required<ExportStatus>;
  /** Company first and Manifest last. */
  sheets: CompressedSheets;
  manifestRows: ManifestRow[];
  voucherCount: number;
  warnings: string[];
}

type WorkbookPart = Pick<ExportedWorkbook, 'sheets' | 'manifestRows'>;

function createPart(sheets: WorkbookSheets): WorkbookPart {
  return {
    sheets: compressSheets(sheets),
    manifestRows: createManifestRows(sheets),
  };
}

/** Converts and serializes one company, as of `timestamp`. */
export function buildWorkbook(
  records: CompanyRecords,
  timestamp: number,
): ExportedWorkbook {
  const partitions: WorkbookPart[] = [];
  let voucherCount = 0;
  const { company, masters, balances, warnings } = convertBooks(
    records,
    getLocalDate(timestamp),
    vouchers => {
      partitions.push(
        createPart(
          serializePartition(getPartitionName(vouchers[0].date), vouchers),
        ),
      );
      voucherCount += vouchers.length;
    },
  );
  if (partitions.length === 0) {
    // The format requires the Vouchers and Entries sheets.
    partitions.push(createPart(serializePartition('', [])));
  }
  const parts = [
    createPart(serializeMasters(masters)),
    createPart(serializeBalances(balances)),
    ...partitions,
  ];
  const manifestRows = parts.flatMap(part => part.manifestRows);
  const exportStatus: Required<ExportStatus> = {
    revision: randomUUID(),
    exportedAt: new Date(timestamp).toISOString(),
    exportState: 'complete',
  };
  const sheets: CompressedSheets = Object.assign(
    compressSheets(serializeCompany(company, exportStatus)),
    ...parts.map(part => part.sheets),
    compressSheets(serializeManifest(manifestRows)),
  );
  checkSheets(sheets);
  return {
    company,
    exportStatus,
    sheets,
    manifestRows,
    voucherCount,
    warnings,
  };
}
