import type { EpochDay } from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';

export interface PartyVouchersRequest {
  kind: 'partyVouchers';
  ledgerId: string;
  voucherIds: string[];
  posBillIds?: number[];
}

export interface PartyPeriodRequest {
  kind: 'statement' | 'confirmation' | 'itemsBought' | 'receipts';
  ledgerId: string;
  period: Period;
}

export interface PartyOutstandingRequest {
  kind: 'partyOutstanding';
  ledgerId: string;
  asOfDate: EpochDay;
}

export type PartyReportRequest = PartyPeriodRequest | PartyOutstandingRequest;

/** A document that shows only the business of `ledgerId`, and can be sent to that party. */
export type PartyDocumentRequest = PartyVouchersRequest | PartyReportRequest;

export interface VoucherRequest {
  kind: 'voucher';
  voucherId: string;
}

interface PosBillRequest {
  kind: 'posBill';
  billId: number;
}

export interface CompanyPeriodRequest {
  kind:
    | 'balanceSheet'
    | 'profitAndLoss'
    | 'trialBalance'
    | 'stockSummary'
    | 'dayBook'
    | 'salesRegister'
    | 'purchaseRegister'
    | 'cashBankBook';
  period: Period;
}

export interface CompanyOutstandingRequest {
  kind: 'outstanding';
  side: 'receivable' | 'payable';
  asOfDate: EpochDay;
}

/** A document that can show any of the company's data. */
export type OwnerDocumentRequest =
  | VoucherRequest
  | PosBillRequest
  | CompanyPeriodRequest
  | CompanyOutstandingRequest;

/** Plain JSON, because the share queue stores a request and builds its document later. */
export type DocumentRequest = PartyDocumentRequest | OwnerDocumentRequest;
