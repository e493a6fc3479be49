import type { AgeingTotals } from '../../accounting/ageing';
import type { CompanyContext } from '../companyContext';
import { getOutstandingSummary } from '../outstanding/outstandingOverview';
import {
  buildPartyOutstandingTable,
  buildPartyWiseTable,
  formatAsOfDate,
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
  MAX_LISTED_ROW_COUNT,
  type MessageParagraph,
} from './messageText';
import type { PreparedDocument } from './preparedDocument';
import {
  prepareDocument,
  prepareReportDocument,
  renderReportHtml,
} from './reportDocument';

function describeTotals(
  { i18n: { t } }: DocumentContext,
  { amount, overdueAmount }: Pick<AgeingTotals, 'amount' | 'overdueAmount'>,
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

/** The message needs only the largest parties, so the others are read when the HTML is rendered. */
export async function buildCompanyOutstanding(
  company: CompanyContext,
  { side, asOfDate }: CompanyOutstandingRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const summary = await getOutstandingSummary(
    company,
    { side, asOfDate },
    MAX_LISTED_ROW_COUNT,
  );
  return prepareDocument(context, {
    headings: [
      i18n.t(`outstanding:sides.${side}`),
      formatAsOfDate(i18n, asOfDate),
    ],
    summary: [
      describeTotals(context, summary),
      formatMessageList(
        context,
        summary.largestParties,
        party => formatAmountLine(party.name, Math.abs(party.amount)),
        summary.partyCount,
      ),
    ],
    isEmpty: summary.partyCount === 0,
    async renderHtml() {
      const report = await getPartyWiseReport(company, { side, asOfDate });
      return renderReportHtml(context, buildPartyWiseTable(i18n, report));
    },
  });
}
