import type { i18n as I18n } from 'i18next';
import type { TaxedAmounts } from '../../accounting/gst';
import type {
  ListedVoucher,
  VoucherFilter,
} from '../../database/books/voucherListQueries';
import type {
  ReportCell,
  ReportTable,
  ReportTableRow,
} from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import { getLedgerContact } from '../contacts/ledgerContact';
import type { ReportRequest } from '../reports/reportRequest';
import { createSubtitles } from '../reports/subtitles';
import {
  createAmountCell,
  createBalanceCell,
  createColumns,
} from '../reports/tableCells';
import {
  createLabelCells,
  createVoucherCells,
  getVoucherHeadings,
  getVoucherTypeNames,
} from '../reports/voucherColumns';
import type { CashBankBook, CashMovement } from './cashBankBook';
import {
  getRegister,
  REGISTER_NOTE_TYPES,
  type RegisterRequest,
} from './register';
import {
  getAllVouchers,
  getVoucherListTotal,
  type VoucherListTotal,
} from './voucherList';

export const GST_AMOUNT_NAMES = [
  'taxableAmount',
  'cgstAmount',
  'sgstAmount',
  'igstAmount',
  'cessAmount',
] as const;

const REGISTER_AMOUNT_NAMES = [...GST_AMOUNT_NAMES, 'totalAmount'] as const;

async function getSubtitles(
  company: CompanyContext,
  filter: VoucherFilter,
): Promise<string[]> {
  const { i18n } = company.account.runtime;
  const ledger =
    filter.ledgerId === undefined
      ? null
      : await getLedgerContact(company, filter.ledgerId);
  const typeLines = filter.voucherType
    ? [i18n.t(`voucherTypes.${filter.voucherType}`)]
    : [];
  return [...createSubtitles(i18n, filter, ledger?.name), ...typeLines];
}

type AmountNames = readonly (keyof TaxedAmounts)[];

function createAmountCells(
  amounts: TaxedAmounts,
  amountNames: AmountNames,
): ReportCell[] {
  return amountNames.map(name => createAmountCell(amounts[name]));
}

function createVoucherRows(
  i18n: I18n,
  vouchers: ListedVoucher[],
  amountNames: AmountNames,
): ReportTableRow[] {
  const typeNames = getVoucherTypeNames(i18n);
  return vouchers.map(voucher => ({
    cells: [
      ...createVoucherCells(
        typeNames,
        voucher.cancelled
          ? { ...voucher, particulars: i18n.t('books:cancelled') }
          : voucher,
      ),
      ...createAmountCells(voucher, amountNames),
    ],
  }));
}

function createTotalRow(
  label: string,
  amounts: TaxedAmounts,
  amountNames: AmountNames,
): ReportTableRow {
  return {
    cells: [
      ...createLabelCells(label),
      ...createAmountCells(amounts, amountNames),
    ],
    isEmphasized: true,
  };
}

/** Returns the POS subtotal, if there are POS bills, and then the total that includes it. */
function createTotalRows(
  i18n: I18n,
  label: string,
  total: VoucherListTotal,
  amountNames: AmountNames,
): ReportTableRow[] {
  const posRows =
    total.posSubtotal.voucherCount > 0
      ? [
          createTotalRow(
            i18n.t('books:posSubtotal'),
            total.posSubtotal,
            amountNames,
          ),
        ]
      : [];
  return [...posRows, createTotalRow(label, total, amountNames)];
}

export async function getDayBookTable(
  company: CompanyContext,
  filter: VoucherFilter,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const vouchers = await getAllVouchers(company, filter);
  const sums = await getVoucherListTotal(company, filter);
  return {
    title: i18n.t('books:dayBook.title'),
    subtitles: await getSubtitles(company, filter),
    columns: createColumns(getVoucherHeadings(i18n), [
      i18n.t('columns.amount'),
    ]),
    rows: createVoucherRows(i18n, vouchers, ['totalAmount']),
    totalRows: createTotalRows(i18n, i18n.t('columns.total'), sums, [
      'totalAmount',
    ]),
  };
}

/** Returns the vouchers of one type followed by their subtotal, or no rows if there are none. */
async function getSectionRows(
  company: CompanyContext,
  filter: VoucherFilter & Required<Pick<VoucherFilter, 'voucherType'>>,
  total: VoucherListTotal,
): Promise<ReportTableRow[]> {
  const { i18n } = company.account.runtime;
  const vouchers = await getAllVouchers(company, filter);
  const label = i18n.t('books:register.sectionTotal', {
    voucherType: i18n.t(`voucherTypes.${filter.voucherType}`),
  });
  return createVoucherRows(i18n, vouchers, REGISTER_AMOUNT_NAMES).concat(
    vouchers.length > 0
      ? createTotalRows(i18n, label, total, REGISTER_AMOUNT_NAMES)
      : [],
  );
}

export async function getRegisterTable(
  company: CompanyContext,
  request: RegisterRequest,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const { invoices, notes, netTotal } = await getRegister(company, request);
  const invoiceRows = await getSectionRows(
    company,
    { ...request, voucherType: request.kind },
    invoices.total,
  );
  const noteRows = await getSectionRows(
    company,
    { ...request, voucherType: REGISTER_NOTE_TYPES[request.kind] },
    notes.total,
  );
  return {
    title: i18n.t(`books:register.title.${request.kind}`),
    subtitles: await getSubtitles(company, request),
    columns: createColumns(
      getVoucherHeadings(i18n),
      REGISTER_AMOUNT_NAMES.map(name => i18n.t(`books:amounts.${name}`)),
    ),
    rows: invoiceRows.concat(noteRows),
    totalRows: [
      createTotalRow(
        i18n.t('books:register.netTotal'),
        netTotal,
        REGISTER_AMOUNT_NAMES,
      ),
    ],
  };
}

function createMovementRow(
  label: string,
  movement: CashMovement,
): ReportTableRow {
  return {
    cells: [
      label,
      createBalanceCell(movement.openingBalance),
      createAmountCell(movement.debitTotal),
      createAmountCell(movement.creditTotal),
      createBalanceCell(movement.closingBalance),
    ],
  };
}

export function buildCashBankTable(
  i18n: I18n,
  request: ReportRequest,
  { accounts, total }: CashBankBook,
): ReportTable {
  return {
    title: i18n.t('books:cashBank.title'),
    subtitles: createSubtitles(i18n, request),
    columns: createColumns(
      [i18n.t('columns.particulars')],
      [
        i18n.t('columns.openingBalance'),
        i18n.t('books:cashBank.received'),
        i18n.t('books:cashBank.paid'),
        i18n.t('columns.closingBalance'),
      ],
    ),
    rows: accounts.map(account => createMovementRow(account.name, account)),
    totalRows: [createMovementRow(i18n.t('columns.total'), total)],
  };
}
