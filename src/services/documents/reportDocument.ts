import type { Paise } from '@lekhapal/workbook';
import { buildFileName } from '../../documents/fileName';
import { renderPage } from '../../documents/page';
import { buildUpiView } from '../../documents/qrCode';
import { renderReportSheet } from '../../documents/reportSheet';
import type { ReportTable } from '../../documents/reportTable';
import type { DocumentContext } from './documentContext';
import { assertPdfRowCount } from './documentError';
import { formatMessage, type MessageParagraph } from './messageText';
import type { PreparedDocument } from './preparedDocument';

export function getReportHeadings({ title, subtitles }: ReportTable): string[] {
  return [title, ...subtitles];
}

/** A positive `payableAmount` adds a UPI QR for it. */
export async function renderReportHtml(
  context: DocumentContext,
  table: ReportTable,
  payableAmount: Paise = 0,
): Promise<string> {
  assertPdfRowCount(context.i18n, table.rows.length);
  const upi = await buildUpiView(context, payableAmount, 'Outstanding');
  return renderPage(context, table.title, [
    renderReportSheet(context, table, upi),
  ]);
}

interface DocumentContent extends Pick<
  PreparedDocument,
  'isEmpty' | 'renderHtml'
> {
  headings: string[];
  summary: MessageParagraph[];
}

/** The file name consists of `headings`, and the message of `headings` followed by `summary`. */
export function prepareDocument(
  context: DocumentContext,
  { headings, summary, isEmpty, renderHtml }: DocumentContent,
): PreparedDocument {
  return {
    fileName: buildFileName(headings, 'pdf'),
    message: formatMessage(context, [headings, ...summary]),
    isEmpty,
    renderHtml,
  };
}

export function prepareReportDocument(
  context: DocumentContext,
  table: ReportTable,
  summary: MessageParagraph[],
): PreparedDocument {
  return prepareDocument(context, {
    headings: getReportHeadings(table),
    summary,
    isEmpty: table.rows.length === 0,
    renderHtml: () => renderReportHtml(context, table),
  });
}
