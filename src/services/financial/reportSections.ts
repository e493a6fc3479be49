import type { Paise } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import { negateAmount } from '../../accounting/money';
import type { BalanceRow } from './balanceRows';
import type { BalanceSheet } from './balanceSheet';
import type { ProfitAndLoss } from './profitAndLoss';

/** A `balance` is shown with Dr or Cr. An `amount` is positive, and its name says profit or loss. */
export interface SectionTotal {
  name: string;
  kind: 'amount' | 'balance';
  value: Paise;
}

/** One half of Profit & Loss or of the Balance Sheet, for the screen and the shared table. */
export interface ReportSection {
  title: string;
  rows: BalanceRow[];
  total: SectionTotal;
}

function createResultTotal(
  i18n: I18n,
  level: 'gross' | 'net',
  profit: Paise,
): SectionTotal {
  return {
    name: i18n.t(
      `financial:profitAndLoss.${level}${profit < 0 ? 'Loss' : 'Profit'}`,
    ),
    kind: 'amount',
    value: Math.abs(profit),
  };
}

export function getProfitAndLossSections(
  i18n: I18n,
  report: ProfitAndLoss,
): ReportSection[] {
  return [
    {
      title: i18n.t('financial:profitAndLoss.trading'),
      rows: report.tradingRows,
      total: createResultTotal(i18n, 'gross', report.grossProfit),
    },
    {
      title: i18n.t('financial:profitAndLoss.indirect'),
      rows: report.indirectRows,
      total: createResultTotal(i18n, 'net', report.netProfit),
    },
  ];
}

export function getBalanceSheetSections(
  i18n: I18n,
  report: BalanceSheet,
): ReportSection[] {
  return [
    {
      title: i18n.t('financial:balanceSheet.liabilities'),
      rows: report.liabilityRows,
      total: {
        name: i18n.t('financial:balanceSheet.totalLiabilities'),
        kind: 'balance',
        value: negateAmount(report.totalLiabilities),
      },
    },
    {
      title: i18n.t('financial:balanceSheet.assets'),
      rows: report.assetRows,
      total: {
        name: i18n.t('financial:balanceSheet.totalAssets'),
        kind: 'balance',
        value: report.totalAssets,
      },
    },
  ];
}
