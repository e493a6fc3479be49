import { formatTimestamp } from '../../../src/accounting/dates';
import {
  buildWorkbook,
  type ExportedWorkbook,
} from '../conversion/buildWorkbook';
import type { ExporterDependencies } from '../dependencies';
import { writeWorkbookFile } from '../files/writeWorkbookFile';
import { connectToGoogle } from '../google/connection';
import { writeDriveWorkbook } from '../google/writeDriveWorkbook';
import type { CompanyRecords } from '../records/types';
import type { ExportOptions } from './options';

/** Writes a workbook and returns a sentence about the result. */
type Destination = (workbook: ExportedWorkbook) => Promise<string>;

export function reportWarning(
  { logger }: ExporterDependencies,
  message: string,
): void {
  logger.error(`Warning: ${message}`);
}

/** Signs in to Google if needed, so call it before a long read. */
export async function openDestination(
  { output, xml, replace = false }: ExportOptions,
  dependencies: ExporterDependencies,
): Promise<Destination> {
  if (output) {
    return async ({ sheets }) => {
      await writeWorkbookFile(output, sheets);
      return `Written to ${output}.`;
    };
  }
  const google = await connectToGoogle(dependencies);
  return workbook =>
    writeDriveWorkbook(google, workbook, {
      canReplace: !xml || replace,
      rewritesAll: replace,
      reportProgress: message =>
        dependencies.logger.info(`${workbook.company.name}: ${message}`),
    });
}

export async function exportCompany(
  records: CompanyRecords,
  writeWorkbook: Destination,
  dependencies: ExporterDependencies,
): Promise<void> {
  const workbook = buildWorkbook(records, dependencies.getTimestamp());
  workbook.warnings.forEach(warning => reportWarning(dependencies, warning));
  const result = await writeWorkbook(workbook);
  dependencies.logger.info(
    `${workbook.company.name}: ${result} Vouchers: ${workbook.voucherCount}. (${formatTimestamp(dependencies.getTimestamp())})`,
  );
}
