import {
  getPresetPeriod,
  type Period,
  type PeriodPreset,
} from '../../accounting/periods';
import { selectCompany } from '../../database/books/companyQueries';
import { selectPartyVouchers } from '../../database/books/partyVoucherQueries';
import type { CompanyContext } from '../companyContext';
import type {
  OwnerDocumentRequest,
  PartyDocumentRequest,
} from '../documents/documentRequest';
import type { OwnerKeyword, PartyKeyword } from './keywords';
import { getPartyBillsRequest } from './partyBills';

const PERIOD_BY_KEYWORD: Record<
  PartyKeyword | OwnerKeyword,
  PeriodPreset | 'wholeBooks'
> = {
  statement: 'thisFinancialYear',
  outstanding: 'today',
  bill: 'wholeBooks',
  allBills: 'thisMonth',
  receipt: 'wholeBooks',
  receipts: 'thisFinancialYear',
  confirmation: 'thisFinancialYear',
  statementLastYear: 'lastFinancialYear',
  confirmationLastYear: 'lastFinancialYear',
  items: 'thisFinancialYear',
  balanceSheet: 'thisFinancialYear',
  profitAndLoss: 'thisFinancialYear',
  trialBalance: 'thisFinancialYear',
  receivables: 'today',
  payables: 'today',
  dayBook: 'today',
  sales: 'thisMonth',
  purchases: 'thisMonth',
  cash: 'thisMonth',
  stock: 'thisFinancialYear',
};

/** No period passes today, so that a post-dated cheque does not count yet. */
export async function getKeywordPeriod(
  company: CompanyContext,
  keyword: PartyKeyword | OwnerKeyword,
): Promise<Period> {
  const today = company.account.runtime.getToday();
  const { fyStart, booksFrom } = await company.books.read(selectCompany);
  const preset = PERIOD_BY_KEYWORD[keyword];
  if (preset === 'wholeBooks') {
    return {
      from: Math.min(
        booksFrom,
        getPresetPeriod('thisFinancialYear', today, fyStart).from,
      ),
      to: today,
    };
  }
  const { from, to } = getPresetPeriod(preset, today, fyStart);
  return { from, to: Math.min(to, today) };
}

async function getLatestReceiptRequest(
  company: CompanyContext,
  ledgerId: string,
  period: Period,
): Promise<PartyDocumentRequest> {
  const receipts = await company.books.read(reader =>
    selectPartyVouchers(reader, 'receipt', {
      ledgerId,
      period,
      isLatestOnly: true,
    }),
  );
  return {
    kind: 'partyVouchers',
    ledgerId,
    voucherIds: receipts.map(receipt => receipt.voucherId),
  };
}

export async function getPartyRequest(
  company: CompanyContext,
  keyword: PartyKeyword,
  ledgerId: string,
  period: Period,
): Promise<PartyDocumentRequest> {
  switch (keyword) {
    case 'statement':
    case 'statementLastYear':
      return { kind: 'statement', ledgerId, period };
    case 'confirmation':
    case 'confirmationLastYear':
      return { kind: 'confirmation', ledgerId, period };
    case 'outstanding':
      return { kind: 'partyOutstanding', ledgerId, asOfDate: period.to };
    case 'bill':
    case 'allBills':
      return getPartyBillsRequest(company, {
        ledgerId,
        period,
        isLatestOnly: keyword === 'bill',
      });
    case 'receipt':
      return getLatestReceiptRequest(company, ledgerId, period);
    case 'receipts':
      return { kind: 'receipts', ledgerId, period };
    case 'items':
      return { kind: 'itemsBought', ledgerId, period };
  }
}

export function getOwnerRequest(
  keyword: OwnerKeyword,
  period: Period,
): OwnerDocumentRequest {
  switch (keyword) {
    case 'receivables':
      return { kind: 'outstanding', side: 'receivable', asOfDate: period.to };
    case 'payables':
      return { kind: 'outstanding', side: 'payable', asOfDate: period.to };
    case 'sales':
      return { kind: 'salesRegister', period };
    case 'purchases':
      return { kind: 'purchaseRegister', period };
    case 'cash':
      return { kind: 'cashBankBook', period };
    case 'stock':
      return { kind: 'stockSummary', period };
    default:
      return { kind: keyword, period };
  }
}
