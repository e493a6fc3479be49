import type { i18n as I18n } from 'i18next';
import type {
  ListedVoucher,
  VoucherAmounts,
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
} from '../reports/voucherColumns';
import type { CashBankBook, CashMovement } from './cashBankBook';
import {
  getRegister,
  REGISTER_NOTE_TYPES,
  type RegisterRequest,
} from './register';
import {
  getAllVouchers,
  getVoucherSums,
  type VoucherTotal,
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

function createListedVoucherCells(
  i18n: I18n,
  voucher: ListedVoucher,
): ReportCell[] {
  return createVoucherCells(
    i18n,
    voucher.cancelled
      ? { ...voucher, particulars: i18n.t('books:cancelled') }
      : voucher,
  );
}

/** Returns the POS subtotal, if there are POS bills, and then the total that includes it. */
function getTotalLines(
  i18n: I18n,
  label: string,
  total: VoucherTotal,
): { label: string; amounts: VoucherAmounts }[] {
  const posLines =
    total.posSubtotal.voucherCount > 0
      ? [{ label: i18n.t('books:posSubtotal'), amounts: total.posSubtotal }]
      : [];
  return [...posLines, { label, amounts: total }];
}

export async function getDayBookTable(
  company: CompanyContext,
  filter: VoucherFilter,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const vouchers = await getAllVouchers(company, filter);
  const sums = await getVoucherSums(company, filter);
  return {
    title: i18n.t('books:dayBook.title'),
    subtitles: await getSubtitles(company, filter),
    columns: createColumns(getVoucherHeadings(i18n), [
      i18n.t('columns.amount'),
    ]),
    rows: vouchers.map(voucher => ({
      cells: [
        ...createListedVoucherCells(i18n, voucher),
        createAmountCell(voucher.totalAmount),
      ],
    })),
    totalRows: getTotalLines(i18n, i18n.t('columns.total'), sums).map(
      ({ label, amounts }) => ({
        cells: [
          ...createLabelCells(label),
          createAmountCell(amounts.totalAmount),
        ],
      }),
    ),
  };
}

function createRegisterRow(
  textCells: ReportCell[],
  amounts: VoucherAmounts,
  isEmphasized = false,
): ReportTableRow {
  return {
    cells: [
      ...textCells,
      ...REGISTER_AMOUNT_NAMES.map(name => createAmountCell(amounts[name])),
    ],
    isEmphasized,
  };
}

/** Returns the vouchers of one type followed by their subtotal, or no rows if there are none. */
async function getSectionRows(
  company: CompanyContext,
  filter: VoucherFilter & Required<Pick<VoucherFilter, 'voucherType'>>,
  total: VoucherTotal,
): Promise<ReportTableRow[]> {
  const { i18n } = company.account.runtime;
  const vouchers = await getAllVouchers(company, filter);
  const label = i18n.t('books:register.sectionTotal', {
    voucherType: i18n.t(`voucherTypes.${filter.voucherType}`),
  });
  const totalRows = getTotalLines(i18n, label, total).map(line =>
    createRegisterRow(createLabelCells(line.label), line.amounts, true),
  );
  return vouchers
    .map(voucher =>
      createRegisterRow(createListedVoucherCells(i18n, voucher), voucher),
    )
    .concat(vouchers.length > 0 ? totalRows : []);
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
      createRegisterRow(
        createLabelCells(i18n.t('books:register.netTotal')),
        netTotal,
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
