import type { AgeingTotals } from '../../accounting/ageing';
import type { CompanyContext } from '../companyContext';
import {
  buildPartyOutstandingTable,
  buildPartyWiseTable,
} from '../outstanding/outstandingTables';
import {
  formatBillLines,
  MAX_LISTED_BILL_COUNT,
} from '../outstanding/outstandingText';
import { getPartyOutstanding } from '../outstanding/partyOutstanding';
import { getPartyWiseReport } from '../outstanding/partyWiseReport';
import { type DocumentContext, getDocumentContext } from './documentContext';
import { assertPdfRowCount, requireFound } from './documentError';
import type {
  CompanyOutstandingRequest,
  PartyOutstandingRequest,
} from './documentRequest';
import {
  formatAmountLine,
  formatBalanceLine,
  formatBold,
  formatMessageList,
  formatUpiLine,
  type MessageParagraph,
} from './messageText';
import type { PreparedDocument } from './preparedDocument';
import { prepareReportDocument, renderReportHtml } from './reportDocument';

function describeTotals(
  { i18n: { t } }: DocumentContext,
  { amount, overdueAmount }: AgeingTotals,
): MessageParagraph {
  if (amount === 0) {
    return [t('documents:message.noOutstanding')];
  }
  return [
    formatBold(formatBalanceLine(t('columns.total'), amount)),
    overdueAmount !== 0 &&
      formatAmountLine(t('documents:message.overdue'), Math.abs(overdueAmount)),
  ];
}

export async function buildPartyOutstanding(
  company: CompanyContext,
  { ledgerId, asOfDate }: PartyOutstandingRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const outstanding = requireFound(
    i18n,
    await getPartyOutstanding(
      company,
      ledgerId,
      asOfDate,
      MAX_LISTED_BILL_COUNT,
    ),
  );
  const summary = [
    describeTotals(context, outstanding),
    formatBillLines(i18n, outstanding),
    [outstanding.amount > 0 && formatUpiLine(context)],
  ];
  return {
    ...prepareReportDocument(
      context,
      buildPartyOutstandingTable(i18n, outstanding),
      summary,
    ),
    // Only the PDF needs every bill.
    async renderHtml() {
      assertPdfRowCount(i18n, outstanding.billCount);
      const complete = requireFound(
        i18n,
        await getPartyOutstanding(company, ledgerId, asOfDate),
      );
      return renderReportHtml(
        context,
        buildPartyOutstandingTable(i18n, complete),
        complete.amount,
      );
    },
  };
}

export async function buildCompanyOutstanding(
  company: CompanyContext,
  { side, asOfDate }: CompanyOutstandingRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const report = await getPartyWiseReport(company, { side, asOfDate });
  return prepareReportDocument(
    context,
    buildPartyWiseTable(context.i18n, report),
    [
      describeTotals(context, report.totals),
      formatMessageList(context, report.rows, party =>
        formatAmountLine(party.name, Math.abs(party.amount)),
      ),
    ],
  );
}
