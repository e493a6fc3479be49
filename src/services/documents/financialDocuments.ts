import { formatPeriod, type Period } from '../../accounting/periods';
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
import { getItemPage } from '../masters/itemMasters';
import { readInventoryValue } from '../stock/itemBalances';
import { getStockSummary, type StockSummary } from '../stock/stockSummary';
import { buildStockSummaryTable } from '../stock/stockTables';
import { getDocumentContext } from './documentContext';
import { MAX_PDF_ROW_COUNT } from './documentError';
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

/** Lists every item if a PDF holds them, and otherwise the top-level summary. */
async function getPrintableStockSummary(
  company: CompanyContext,
  period: Period,
): Promise<StockSummary> {
  const report = await getStockSummary(company, { period, isExpanded: true });
  return report.rows.length <= MAX_PDF_ROW_COUNT
    ? report
    : getStockSummary(company, { period });
}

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
  const firstItemPage = await getItemPage(company, '', null);
  return prepareDocument(context, {
    headings: [i18n.t('stock:summary.title'), formatPeriod(period)],
    summary: [
      [
        formatBold(
          formatAmountLine(i18n.t('financial:closingStock'), closingValue),
        ),
      ],
    ],
    isEmpty: firstItemPage.rows.length === 0,
    async renderHtml() {
      const report = await getPrintableStockSummary(company, period);
      return renderReportHtml(context, buildStockSummaryTable(i18n, report));
    },
  });
}
