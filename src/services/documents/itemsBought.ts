import { sumBy } from '../../accounting/money';
import { formatPeriod } from '../../accounting/periods';
import { formatQuantity } from '../../accounting/quantities';
import {
  type BoughtItem,
  selectBoughtItems,
} from '../../database/books/partyDocumentQueries';
import type { ReportTable } from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import { createColumns } from '../reports/tableCells';
import { type DocumentContext, getDocumentContext } from './documentContext';
import type { PartyPeriodRequest } from './documentRequest';
import {
  formatItemLine,
  formatMessageList,
  type MessageParagraph,
} from './messageText';
import { requireParty } from './partyDetails';
import type { PreparedDocument } from './preparedDocument';
import { prepareReportDocument } from './reportDocument';

function findLargestItem(
  items: BoughtItem[],
  field: 'invoiceCount' | 'quantity',
): BoughtItem {
  return items.reduce((largest, item) =>
    item[field] > largest[field] ? item : largest,
  );
}

function describeItems(
  context: DocumentContext,
  items: BoughtItem[],
): MessageParagraph[] {
  const { t } = context.i18n;
  if (items.length === 0) {
    return [[t('documents:itemsBought.empty')]];
  }
  const mostBought = findLargestItem(items, 'invoiceCount');
  const largest = findLargestItem(items, 'quantity');
  return [
    [
      t('documents:itemsBought.mostBought', {
        name: mostBought.name,
        count: mostBought.invoiceCount,
      }),
      t('documents:itemsBought.largestQuantity', {
        name: largest.name,
        quantity: formatQuantity(largest.quantity, largest.unit),
      }),
    ],
    formatMessageList(context, items, formatItemLine),
  ];
}

function buildItemsTable(
  { i18n: { t } }: DocumentContext,
  subtitles: string[],
  items: BoughtItem[],
): ReportTable {
  const totalAmount = sumBy(items, item => item.amount);
  return {
    title: t('documents:titles.itemsBought'),
    subtitles,
    columns: createColumns(
      [t('documents:itemsBought.item')],
      [
        t('documents:itemsBought.invoices'),
        t('documents:itemsBought.quantity'),
        t('documents:voucher.taxableValue'),
      ],
    ),
    rows: items.map(({ name, invoiceCount, quantity, unit, amount }) => ({
      cells: [
        name,
        String(invoiceCount),
        { kind: 'quantity', value: quantity, unit },
        { kind: 'amount', value: amount },
      ],
    })),
    totalRows: [
      {
        cells: [
          t('columns.total'),
          null,
          null,
          { kind: 'amount', value: totalAmount },
        ],
      },
    ],
  };
}

export async function buildItemsBought(
  company: CompanyContext,
  { ledgerId, period }: PartyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const party = await requireParty(company, ledgerId);
  const items = await company.books.read(reader =>
    selectBoughtItems(reader, ledgerId, period),
  );
  const table = buildItemsTable(
    context,
    [party.name, formatPeriod(period)],
    items,
  );
  return prepareReportDocument(context, table, describeItems(context, items));
}
