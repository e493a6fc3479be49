import type { CompanyContext } from '../companyContext';
import { getBalanceSheet } from '../financial/balanceSheet';
import {
  buildBalanceSheetTable,
  buildProfitAndLossTable,
  buildTrialBalanceTable,
} from '../financial/financialTables';
import { getProfitAndLoss } from '../financial/profitAndLoss';
import { getTrialBalance } from '../financial/trialBalance';
import { getStockSummary } from '../stock/stockSummary';
import { buildStockSummaryTable } from '../stock/stockTables';
import { getDocumentContext } from './documentContext';
import type { CompanyPeriodRequest } from './documentRequest';
import { formatAmountLine, formatBold } from './messageText';
import type { PreparedDocument } from './preparedDocument';
import { prepareReportDocument, renderReportHtml } from './reportDocument';

export async function buildBalanceSheetDocument(
  company: CompanyContext,
  { period }: CompanyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const report = await getBalanceSheet(company, { period });
  const summary = [
    formatAmountLine(i18n.t('documents:figures.assets'), report.totalAssets),
    formatAmountLine(
      i18n.t('documents:figures.liabilities'),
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
  const { grossProfit, netProfit } = report;
  const grossLabel = i18n.t(
    `documents:figures.${grossProfit < 0 ? 'grossLoss' : 'grossProfit'}`,
  );
  const netLabel = i18n.t(
    `documents:figures.${netProfit < 0 ? 'netLoss' : 'netProfit'}`,
  );
  const summary = [
    formatAmountLine(
      i18n.t('documents:figures.closingStock'),
      report.closingStock,
    ),
    formatAmountLine(grossLabel, Math.abs(grossProfit)),
    formatBold(formatAmountLine(netLabel, Math.abs(netProfit))),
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

/** The message needs only the total, so the items of the groups are read when the HTML is rendered. */
export async function buildStockSummaryDocument(
  company: CompanyContext,
  { period }: CompanyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { i18n } = context;
  const report = await getStockSummary(company, { period });
  const summary = [
    formatBold(
      formatAmountLine(
        i18n.t('documents:figures.closingStock'),
        report.closingValue,
      ),
    ),
  ];
  return {
    ...prepareReportDocument(context, buildStockSummaryTable(i18n, report), [
      summary,
    ]),
    async renderHtml() {
      const expandedReport = await getStockSummary(company, {
        period,
        isExpanded: true,
      });
      return renderReportHtml(
        context,
        buildStockSummaryTable(i18n, expandedReport),
      );
    },
  };
}
