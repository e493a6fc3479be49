import { restrictVoucherToParty } from '../../accounting/partyVoucher';
import { sumBy } from '../../accounting/money';
import { buildFileName } from '../../documents/fileName';
import { renderPage } from '../../documents/page';
import {
  convertToPrintable,
  countPrintedRows,
  getPartyName,
  type PrintableVoucher,
  renderVoucherSheets,
} from '../../documents/voucher/printableVoucher';
import { getVoucherNames } from '../../documents/voucher/voucherTitle';
import type { CompanyContext } from '../companyContext';
import { getPartyBillInvoices } from '../pos/billInvoice';
import { getVoucherDetail } from '../vouchers/voucherDetail';
import { type DocumentContext, getDocumentContext } from './documentContext';
import { assertPdfRowCount, requireFound } from './documentError';
import type { PartyVouchersRequest, VoucherRequest } from './documentRequest';
import type { PreparedDocument } from './preparedDocument';
import {
  formatVoucherListMessage,
  formatVoucherMessage,
} from './voucherMessages';

function getFileNameParts(vouchers: PrintableVoucher[]): string[] {
  if (vouchers.length === 0) {
    return [];
  }
  const [voucher] = vouchers;
  const { name } = getVoucherNames(voucher);
  return vouchers.length === 1
    ? [name, voucher.number, getPartyName(voucher)]
    : [`${name}s`, getPartyName(voucher)];
}

/** Puts `vouchers`, which have one type and one party, into one document. */
export function prepareVoucherDocument(
  context: DocumentContext,
  vouchers: PrintableVoucher[],
): PreparedDocument {
  const fileName = buildFileName(getFileNameParts(vouchers), 'pdf');
  return {
    fileName,
    message:
      vouchers.length === 1
        ? formatVoucherMessage(context, vouchers[0])
        : formatVoucherListMessage(context, vouchers),
    isEmpty: vouchers.length === 0,
    async renderHtml(copies) {
      const copyCount = copies === 'configured' ? context.config.copyCount : 1;
      assertPdfRowCount(
        context.i18n,
        sumBy(vouchers, voucher => countPrintedRows(voucher, copyCount)),
      );
      const sheets = await Promise.all(
        vouchers.map(voucher =>
          renderVoucherSheets(context, voucher, copyCount),
        ),
      );
      return renderPage(context, fileName, sheets.flat());
    },
  };
}

export async function buildWholeVoucher(
  company: CompanyContext,
  { voucherId }: VoucherRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const voucher = requireFound(
    context.i18n,
    await getVoucherDetail(company, voucherId),
  );
  return prepareVoucherDocument(context, [convertToPrintable(voucher)]);
}

/** Leaves out a voucher that a sync has deleted, or moved to another party, since the request. */
export async function buildPartyVouchers(
  company: CompanyContext,
  { ledgerId, voucherIds, posBillIds = [] }: PartyVouchersRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const vouchers: PrintableVoucher[] = [];
  for (const voucherId of voucherIds) {
    const voucher = await getVoucherDetail(company, voucherId);
    const partyVoucher = voucher && restrictVoucherToParty(voucher, ledgerId);
    if (partyVoucher) {
      vouchers.push(convertToPrintable(partyVoucher));
    }
  }
  const vouchersByDate = vouchers
    .concat(await getPartyBillInvoices(company, ledgerId, posBillIds))
    .sort((first, second) => first.date - second.date);
  if (voucherIds.length + posBillIds.length > 0) {
    requireFound(context.i18n, vouchersByDate[0]);
  }
  return prepareVoucherDocument(context, vouchersByDate);
}
