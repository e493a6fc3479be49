import type { i18n as I18n } from 'i18next';
import { formatPeriod, type Period } from '../../accounting/periods';
import type { ReportTable } from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import { getDocumentContext } from '../documents/documentContext';
import { assertPdfRowCount } from '../documents/documentError';
import {
  formatAmountLine,
  formatBalanceLine,
  formatBold,
  formatMessageList,
  type MessageParagraph,
} from '../documents/messageText';
import type { PreparedDocument } from '../documents/preparedDocument';
import {
  prepareDocument,
  prepareReportDocument,
  renderReportHtml,
} from '../documents/reportDocument';
import {
  buildCashBankTable,
  getDayBookTable,
  getRegisterTable,
} from './bookTables';
import { getCashBankBook } from './cashBankBook';
import {
  getRegister,
  REGISTER_NOTE_TYPES,
  type RegisterKind,
} from './register';
import {
  addVoucherSums,
  getMonthlyVoucherSums,
  sumWithPosSubtotal,
  type VoucherListTotal,
} from './voucherList';

interface VoucherListDocument {
  title: string;
  period: Period;
  voucherCount: number;
  summary: MessageParagraph;
  getTable(): Promise<ReportTable>;
}

/** The message needs only totals, so the vouchers are read when the HTML is rendered. */
async function prepareVoucherList(
  company: CompanyContext,
  { title, period, voucherCount, summary, getTable }: VoucherListDocument,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  return prepareDocument(context, {
    headings: [title, formatPeriod(period)],
    summary: [
      [
        context.i18n.t('books:voucherCount', { count: voucherCount }),
        ...summary,
      ],
    ],
    isEmpty: voucherCount === 0,
    async renderHtml() {
      assertPdfRowCount(context.i18n, voucherCount);
      return renderReportHtml(context, await getTable());
    },
  });
}

function describePosSubtotal(
  i18n: I18n,
  { posSubtotal }: VoucherListTotal,
): string | null {
  return posSubtotal.voucherCount > 0
    ? formatAmountLine(i18n.t('books:posSubtotal'), posSubtotal.totalAmount)
    : null;
}

export async function buildDayBookDocument(
  company: CompanyContext,
  period: Period,
): Promise<PreparedDocument> {
  const { i18n } = company.account.runtime;
  const rows = await getMonthlyVoucherSums(company, { period });
  const voucherTypes = Array.from(new Set(rows.map(row => row.voucherType)));
  const typeLines = voucherTypes.map(type =>
    formatAmountLine(
      i18n.t(`voucherTypes.${type}`),
      addVoucherSums(rows.filter(row => row.voucherType === type)).totalAmount,
    ),
  );
  const total = sumWithPosSubtotal(rows);
  return prepareVoucherList(company, {
    title: i18n.t('books:dayBook.title'),
    period,
    voucherCount: total.voucherCount,
    summary: [...typeLines, describePosSubtotal(i18n, total)],
    getTable: () => getDayBookTable(company, { period }),
  });
}

export async function buildRegisterDocument(
  company: CompanyContext,
  kind: RegisterKind,
  period: Period,
): Promise<PreparedDocument> {
  const { i18n } = company.account.runtime;
  const { invoices, notes, netTotal } = await getRegister(company, {
    kind,
    period,
  });
  return prepareVoucherList(company, {
    title: i18n.t(`books:register.title.${kind}`),
    period,
    voucherCount: netTotal.voucherCount,
    summary: [
      formatAmountLine(
        i18n.t(`voucherTypes.${kind}`),
        invoices.total.totalAmount,
      ),
      describePosSubtotal(i18n, invoices.total),
      formatAmountLine(
        i18n.t(`voucherTypes.${REGISTER_NOTE_TYPES[kind]}`),
        notes.total.totalAmount,
      ),
      formatBold(
        formatAmountLine(
          i18n.t('books:register.netTotal'),
          netTotal.totalAmount,
        ),
      ),
    ],
    getTable: () => getRegisterTable(company, { kind, period }),
  });
}

export async function buildCashBankDocument(
  company: CompanyContext,
  period: Period,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const book = await getCashBankBook(company, { period });
  return prepareReportDocument(
    context,
    buildCashBankTable(context.i18n, { period }, book),
    [
      formatMessageList(context, book.accounts, account =>
        formatBalanceLine(account.name, account.closingBalance),
      ),
      [
        formatBold(
          formatBalanceLine(
            context.i18n.t('columns.total'),
            book.total.closingBalance,
          ),
        ),
      ],
    ],
  );
}
