import { formatPeriod } from '../../accounting/periods';
import { selectItemCount } from '../../database/books/stockQueries';
import type { CompanyContext } from '../companyContext';
import { getBalanceSheet } from '../financial/balanceSheet';
import {
  buildBalanceSheetTable,
  buildProfitAndLossTable,
  buildTrialBalanceTable,
} from '../financial/financialTables';
import { getProfitAndLoss } from '../financial/profitAndLoss';
import { getProfitAndLossSections } from '../financial/reportSections';
import { getTrialBalance } from '../financial/trialBalance';
import { readInventoryValue } from '../stock/itemBalances';
import { getStockSummary } from '../stock/stockSummary';
import { buildStockSummaryTable } from '../stock/stockTables';
import { getDocumentContext } from './documentContext';
import type { CompanyPeriodRequest } from './documentRequest';
import { formatAmountLine, formatBold } from './messageText';
import type { PreparedDocument } from './preparedDocument';
import {
  prepareDocument,
  prepareReportDocument,
  renderReportHtml,
} from './reportDocument';

export async function buildBalanceSheetDocument(
  company: CompanyContext,
  { period }: CompanyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const report = await getBalanceSheet(company, { period });
  const summary = [
    formatAmountLine(
      i18n.t('financial:balanceSheet.totalAssets'),
      report.totalAssets,
    ),
    formatAmountLine(
      i18n.t('financial:balanceSheet.totalLiabilities'),
      report.totalLiabilities,
    ),
  ];
  return prepareReportDocument(context, buildBalanceSheetTable(i18n, report), [
    summary,
  ]);
}

export async function buildProfitAndLossDocument(
  company: CompanyContext,
  { period }: CompanyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const report = await getProfitAndLoss(company, { period });
  const [gross, net] = getProfitAndLossSections(i18n, report).map(
    section => section.total,
  );
  const summary = [
    formatAmountLine(i18n.t('financial:closingStock'), report.closingStock),
    formatAmountLine(gross.name, gross.value),
    formatBold(formatAmountLine(net.name, net.value)),
  ];
  return prepareReportDocument(context, buildProfitAndLossTable(i18n, report), [
    summary,
  ]);
}

export async function buildTrialBalanceDocument(
  company: CompanyContext,
  { period }: CompanyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const report = await getTrialBalance(company, { period });
  const summary = [
    formatAmountLine(i18n.t('columns.debit'), report.total.closingDebit),
    formatAmountLine(i18n.t('columns.credit'), report.total.closingCredit),
  ];
  return prepareReportDocument(context, buildTrialBalanceTable(i18n, report), [
    summary,
  ]);
}

/** About 20 pages. For more items the document lists the groups, as the screen first does. */
const MAX_LISTED_ITEM_COUNT = 1_000;

/** The message needs only the total, so the rows are read when the HTML is rendered. */
export async function buildStockSummaryDocument(
  company: CompanyContext,
  { period }: CompanyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const closingValue = await company.books.read(reader =>
    readInventoryValue(reader, period.to),
  );
  const itemCount = await company.books.read(selectItemCount);
  return prepareDocument(context, {
    headings: [i18n.t('stock:summary.title'), formatPeriod(period)],
    summary: [
      [
        formatBold(
          formatAmountLine(i18n.t('financial:closingStock'), closingValue),
        ),
      ],
    ],
    isEmpty: itemCount === 0,
    async renderHtml() {
      const report = await getStockSummary(company, {
        period,
        isExpanded: itemCount <= MAX_LISTED_ITEM_COUNT,
      });
      return renderReportHtml(context, buildStockSummaryTable(i18n, report));
    },
  });
}
