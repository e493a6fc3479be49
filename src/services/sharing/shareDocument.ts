import { buildFileName } from '../../documents/fileName';
import { renderReportCsv } from '../../documents/reportCsv';
import type { ReportTable } from '../../documents/reportTable';
import type { AccountContext } from '../accountContext';
import type { CompanyContext } from '../companyContext';
import { getDocumentContext } from '../documents/documentContext';
import type { PreparedDocument } from '../documents/preparedDocument';
import {
  getReportHeadings,
  prepareReportDocument,
} from '../documents/reportDocument';
import { beginSharing } from './beginSharing';

export type ReportFormat = 'pdf' | 'csv';

/** Unlike sharing, printing is allowed after the licence has ended. */
export async function printDocument(
  account: AccountContext,
  document: PreparedDocument,
): Promise<void> {
  await account.runtime.dependencies.printer.printHtml(
    document.fileName.replace(/\.pdf$/, ''),
    await document.renderHtml('configured'),
  );
}

export async function sharePdf(
  account: AccountContext,
  document: PreparedDocument,
): Promise<void> {
  const { pdfRenderer, shareSheet } = account.runtime.dependencies;
  await beginSharing(account);
  const html = await document.renderHtml('configured');
  await shareSheet.shareFile(
    await pdfRenderer.renderPdf(document.fileName, html),
  );
}

async function shareCsv(
  account: AccountContext,
  table: ReportTable,
): Promise<void> {
  const { fileCache, shareSheet } = account.runtime.dependencies;
  await beginSharing(account);
  const fileName = buildFileName(getReportHeadings(table), 'csv');
  await shareSheet.shareFile(
    await fileCache.writeCsvFile(fileName, renderReportCsv(table)),
  );
}

export async function shareReport(
  company: CompanyContext,
  table: ReportTable,
  format: ReportFormat,
): Promise<void> {
  if (format === 'csv') {
    return shareCsv(company.account, table);
  }
  const context = await getDocumentContext(company);
  return sharePdf(company.account, prepareReportDocument(context, table, []));
}
