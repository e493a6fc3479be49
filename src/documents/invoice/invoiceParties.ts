import type { Company } from '@lekhapal/workbook';
import type { PrintAddress } from '../addressView';
import type { InvoiceData } from './invoiceData';

interface InvoiceParties {
  seller: PrintAddress;
  buyer: PrintAddress;
  consignee: PrintAddress;
}

/** The goods go to the buyer, unless the voucher has a consignee with another name or an address. */
export function getInvoiceParties(
  company: Company,
  { type, party, printDetails }: InvoiceData,
): InvoiceParties {
  const [seller, buyer] =
    type === 'purchase' ? [party, company] : [company, party];
  const consignee = {
    ...printDetails.consignee,
    name: printDetails.consignee?.name ?? buyer.name,
  };
  const isBuyer = consignee.name === buyer.name && !consignee.address;
  return { seller, buyer, consignee: isBuyer ? buyer : consignee };
}
