import { formatAmountInWords } from '../../accounting/amountInWords';
import { formatDate } from '../../accounting/dates';
import { MAIN_LEDGER_SIGNS } from '../../accounting/mainLedger';
import {
  getMoneyTransfer,
  type MoneyTransfer,
} from '../../accounting/moneyTransfer';
import {
  getLedgerPostings,
  getVoucherParties,
  type VoucherDetail,
} from '../../accounting/voucherDetail';
import { buildFields } from '../fieldView';
import { renderSheet, type Sheet, type SheetTemplate } from '../page';
import type { PrintContext } from '../printContext';
import type { TableView } from '../tableView';
import {
  buildAccountTableView,
  buildJournalTableView,
  buildStockTableView,
} from './voucherTableViews';
import { getVoucherTitle } from './voucherTitle';

const VOUCHER_TEMPLATE: SheetTemplate = {
  markup: `{{>letterhead}}
<h1 class="spaced">{{title}}</h1>
{{#isCancelled}}<p class="cancelled">CANCELLED</p>{{/isCancelled}}
<div class="columns spaced">
  {{#header}}<div class="flexible values-bold voucher-header">{{>fields}}</div>{{/header}}
  <p>Dated : <b>{{date}}</b></p>
</div>
{{#table}}<table class="ruled spaced voucher">{{>table}}</table>{{/table}}
<div class="unbroken">
  {{#notes}}<p class="spaced bold">{{label}} :</p><p class="multiline">{{value}}</p>{{/notes}}
  {{#blocks.signature}}
  <p class="spaced right bold">for {{company.name}}</p><div class="signature-space"></div>
  <div class="columns"><p>{{#isPayment}}Receiver's Signature{{/isPayment}}</p><p>Authorised Signatory</p></div>
  {{/blocks.signature}}
</div>`,
  styles: `
.voucher-header { --label-width: 10mm; }
.voucher .number { width: 28mm; border-left: 1px solid #000; }`,
};

function buildTableView(
  voucher: VoucherDetail,
  transfer: MoneyTransfer | null,
): TableView {
  if (transfer) {
    return buildAccountTableView(
      transfer.accounts,
      MAIN_LEDGER_SIGNS[voucher.type],
      transfer.amount,
    );
  }
  return voucher.type === 'stock'
    ? buildStockTableView(voucher.items, voucher.totals.totalAmount)
    : buildJournalTableView(getLedgerPostings(voucher.entries));
}

/** Prints any voucher that is not an invoice. One with no party is internal, and keeps its narration. */
export function renderVoucherSheet(
  context: PrintContext,
  voucher: VoucherDetail,
): Sheet {
  const { blocks } = context.config;
  const transfer = getMoneyTransfer(voucher);
  const hasNarration =
    blocks.narration || getVoucherParties(voucher).length === 0;
  const amount = transfer?.amount ?? voucher.totals.totalAmount;
  return renderSheet(context, VOUCHER_TEMPLATE, {
    title: getVoucherTitle(context, voucher),
    isCancelled: voucher.isCancelled,
    isPayment: voucher.type === 'payment',
    date: formatDate(voucher.date),
    header: {
      fields: buildFields({
        'No.': voucher.number,
        'Ref.': voucher.reference,
        Party: voucher.entries.length === 0 ? voucher.mainLedger?.name : null,
      }),
    },
    table: buildTableView(voucher, transfer),
    notes: buildFields({
      Through: transfer?.throughNames.join(', '),
      Narration: hasNarration ? voucher.narration : null,
      'Amount (in words)': blocks.amountInWords
        ? formatAmountInWords(amount)
        : null,
    }),
  });
}
