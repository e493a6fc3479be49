import type { EpochDay, Paise } from '@lekhapal/workbook';
import { formatDate } from '../accounting/dates';
import {
  formatAmount,
  formatBalance,
  negateAmount,
  sumBy,
} from '../accounting/money';
import { formatPeriod, type Period } from '../accounting/periods';
import { buildAddressView, type PrintAddress } from './addressView';
import { renderSheet, type Sheet, type SheetTemplate } from './page';
import type { PrintContext } from './printContext';
import { type CellView, createNumberCell, type RowView } from './tableView';

interface ConfirmationLine {
  date: EpochDay | null;
  particulars: string;
  amount: Paise;
}

interface ConfirmationData {
  party: PrintAddress & { pan: string | null };
  period: Period;
  letterDate: EpochDay;
  openingBalance: Paise;
  closingBalance: Paise;
  lines: ConfirmationLine[];
}

const CONFIRMATION_TEMPLATE: SheetTemplate = {
  markup: `<div class="columns">{{#addresses}}<div class="half padded">{{>address}}</div>{{/addresses}}</div>
<p class="right spaced">Date: <b>{{letterDate}}</b></p>
<h1>Confirmation of Accounts</h1>
<p class="center">{{period}}</p>
<p class="spaced">Dear Sir/Madam,</p>
<p class="spaced">Your account in our books for this period is set out below. It closes with a balance of
<b>{{closingBalance}}</b>{{balanceMeaning}}. Please compare it with your books, then sign this letter, add your
PAN and return it to us. If your balance differs, please send us the details.</p>
<table class="ruled spaced confirmation">{{>table}}</table>
<div class="columns spaced unbroken">
  <div class="half padded">
    <p>I/We confirm the balance above.</p><p class="bold">for {{partyName}}</p>
    <div class="signature-space"></div><p>Signature and date</p>
    <p>PAN: <b>{{partyPan}}</b>{{^partyPan}}____________________{{/partyPan}}</p>
  </div>
  <div class="half padded right">
    <p>Yours faithfully,</p><p class="bold">for {{company.name}}</p>
    <div class="signature-space"></div><p>Authorised Signatory</p>
    {{#company.pan}}<p>PAN: <b>{{.}}</b></p>{{/company.pan}}
  </div>
</div>`,
  styles: `
.confirmation { font-size: 8pt; }
.confirmation .text { width: 28%; }
.confirmation tr > :nth-child(4) { border-left: 1px solid #000; }`,
};

function buildSideHeadings(amountHeading: string): CellView[] {
  return [
    { text: 'Date' },
    { text: 'Particulars' },
    createNumberCell(amountHeading),
  ];
}

function buildSideCells(line: ConfirmationLine | undefined): CellView[] {
  return [
    { text: line?.date ? formatDate(line.date) : '', cellClass: 'code' },
    { text: line?.particulars ?? '', cellClass: 'text' },
    createNumberCell(line ? formatAmount(Math.abs(line.amount)) : ''),
  ];
}

/** Puts the debits on the left and the credits on the right. */
function buildRows(lines: ConfirmationLine[], rowClass: string): RowView[] {
  const debits = lines.filter(line => line.amount > 0);
  const credits = lines.filter(line => line.amount < 0);
  return Array.from(
    { length: Math.max(debits.length, credits.length) },
    (_, index) => ({
      rowClass,
      cells: [debits[index], credits[index]].flatMap(buildSideCells),
    }),
  );
}

function buildAccountRows(data: ConfirmationData): RowView[] {
  const lines = [
    {
      date: data.period.from,
      particulars: 'Opening Balance',
      amount: data.openingBalance,
    },
    ...data.lines,
  ];
  const closingLine = {
    date: data.period.to,
    particulars: 'Closing Balance',
    amount: negateAmount(data.closingBalance),
  };
  const sideTotal = sumBy([...lines, closingLine], line =>
    Math.max(line.amount, 0),
  );
  const totalCells = buildSideCells({
    date: null,
    particulars: 'Total',
    amount: sideTotal,
  });
  return [
    ...buildRows(lines, ''),
    ...buildRows([closingLine], 'bold'),
    { rowClass: 'total', cells: [...totalCells, ...totalCells] },
  ];
}

function describeBalance(balance: Paise): string {
  if (balance === 0) {
    return '';
  }
  return balance > 0 ? ', payable by you' : ', payable to you';
}

export function renderConfirmationSheet(
  context: PrintContext,
  data: ConfirmationData,
): Sheet {
  return renderSheet(context, CONFIRMATION_TEMPLATE, {
    addresses: [
      buildAddressView('To', data.party),
      buildAddressView('From', context.company),
    ],
    partyName: data.party.name,
    partyPan: data.party.pan,
    letterDate: formatDate(data.letterDate),
    period: formatPeriod(data.period),
    closingBalance: formatBalance(data.closingBalance),
    balanceMeaning: describeBalance(data.closingBalance),
    headings: ['Debit Amount', 'Credit Amount'].flatMap(buildSideHeadings),
    rows: buildAccountRows(data),
  });
}
