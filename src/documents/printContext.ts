import type { Company } from '@lekhapal/workbook';
import type { PaymentDetails, PrintConfig } from './printConfig';

/** What every document needs besides its own content. */
export interface PrintContext {
  company: Company;
  config: PrintConfig;
  /** True in the demo, whose documents carry a watermark. */
  isSample: boolean;
}

/** A bank account is overridden as a whole, so that one account's number never prints with another's IFSC. */
export function getPaymentDetails({
  company,
  config,
}: Omit<PrintContext, 'isSample'>): PaymentDetails {
  const account = config.bankAccountNumber ? config : company;
  return {
    bankName: account.bankName ?? '',
    bankAccountNumber: account.bankAccountNumber ?? '',
    bankIfsc: account.bankIfsc ?? '',
    bankBranch: account.bankBranch ?? '',
    upiId: config.upiId || (company.upiId ?? ''),
  };
}
