import {
  buildCashBankDocument,
  buildDayBookDocument,
  buildRegisterDocument,
} from '../books/bookDocuments';
import type { CompanyContext } from '../companyContext';
import { buildBillDocument } from '../pos/billDocument';
import type { DocumentRequest } from './documentRequest';
import {
  buildBalanceSheetDocument,
  buildProfitAndLossDocument,
  buildStockSummaryDocument,
  buildTrialBalanceDocument,
} from './financialDocuments';
import { buildItemsBought } from './itemsBought';
import {
  buildCompanyOutstanding,
  buildPartyOutstanding,
} from './outstandingDocuments';
import { buildPartyConfirmation } from './partyConfirmation';
import { buildPartyReceipts } from './partyReceipts';
import { buildPartyStatement } from './partyStatement';
import type { PreparedDocument } from './preparedDocument';
import { buildPartyVouchers, buildWholeVoucher } from './voucherDocuments';

/** Rejects with a `DocumentError` if the request's voucher or party does not exist. */
export function buildDocument(
  company: CompanyContext,
  request: DocumentRequest,
): Promise<PreparedDocument> {
  switch (request.kind) {
    case 'partyVouchers':
      return buildPartyVouchers(company, request);
    case 'statement':
      return buildPartyStatement(company, request);
    case 'confirmation':
      return buildPartyConfirmation(company, request);
    case 'itemsBought':
      return buildItemsBought(company, request);
    case 'receipts':
      return buildPartyReceipts(company, request);
    case 'partyOutstanding':
      return buildPartyOutstanding(company, request);
    case 'voucher':
      return buildWholeVoucher(company, request);
    case 'posBill':
      return buildBillDocument(company, request.billId);
    case 'balanceSheet':
      return buildBalanceSheetDocument(company, request);
    case 'profitAndLoss':
      return buildProfitAndLossDocument(company, request);
    case 'trialBalance':
      return buildTrialBalanceDocument(company, request);
    case 'stockSummary':
      return buildStockSummaryDocument(company, request);
    case 'dayBook':
      return buildDayBookDocument(company, request.period);
    case 'salesRegister':
      return buildRegisterDocument(company, 'sales', request.period);
    case 'purchaseRegister':
      return buildRegisterDocument(company, 'purchase', request.period);
    case 'cashBankBook':
      return buildCashBankDocument(company, request.period);
    case 'outstanding':
      return buildCompanyOutstanding(company, request);
  }
}
