import type { CompanyContext } from '../companyContext';
import { getDocumentContext } from '../documents/documentContext';
import { requireFound } from '../documents/documentError';
import type { PreparedDocument } from '../documents/preparedDocument';
import { prepareVoucherDocument } from '../documents/voucherDocuments';
import { convertBillToInvoice } from './billInvoice';
import { getPosCompany } from './posCompany';
import { getBill } from './storedBills';

/** Rejects with a `DocumentError` if the bill has been deleted. */
export async function buildBillDocument(
  company: CompanyContext,
  billId: number,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(await getPosCompany(company));
  const bill = requireFound(context.i18n, await getBill(company, billId));
  return prepareVoucherDocument(context, [convertBillToInvoice(bill)]);
}
