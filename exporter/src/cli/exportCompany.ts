import { formatTimestamp } from '../../../src/accounting/dates';
import { buildWorkbook } from '../conversion/buildWorkbook';
import type { ExporterDependencies } from '../dependencies';
import type { CompanyRecords } from '../records/types';
import type { Destination } from './destination';

export function reportWarning(
  { logger }: ExporterDependencies,
  message: string,
): void {
  logger.error(`Warning: ${message}`);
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
