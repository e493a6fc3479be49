import type { Paise } from '@lekhapal/workbook';
import { formatDate } from '../../accounting/dates';
import { negateAmount, sumBy } from '../../accounting/money';
import { formatPeriod } from '../../accounting/periods';
import type { ReportTable } from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import type { StatementRow } from '../financial/ledgerStatement';
import { createColumns } from '../reports/tableCells';
import { type DocumentContext, getDocumentContext } from './documentContext';
import type { PartyPeriodRequest } from './documentRequest';
import {
  formatAmountLine,
  formatMessageList,
  formatTotalLine,
  type MessageParagraph,
} from './messageText';
import { getPartyStatement } from './partyStatement';
import type { PreparedDocument } from './preparedDocument';
import { prepareReportDocument } from './reportDocument';

function getCreditedAmount(receipt: StatementRow): Paise {
  return negateAmount(receipt.amount);
}

function buildReceiptsTable(
  { i18n: { t } }: DocumentContext,
  subtitles: string[],
  receipts: StatementRow[],
): ReportTable {
  const totalAmount = sumBy(receipts, getCreditedAmount);
  return {
    title: t('documents:titles.receipts'),
    subtitles,
    columns: createColumns(
      [t('columns.date'), t('columns.voucherNumber'), t('columns.particulars')],
      [t('columns.amount')],
    ),
    rows: receipts.map(receipt => ({
      cells: [
        { kind: 'date', value: receipt.date },
        receipt.voucherNumber,
        receipt.particulars,
        { kind: 'amount', value: getCreditedAmount(receipt) },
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

/** Lists the latest receipt first. */
function describeReceipts(
  context: DocumentContext,
  receipts: StatementRow[],
): MessageParagraph[] {
  if (receipts.length === 0) {
    return [[context.i18n.t('documents:message.noReceipts')]];
  }
  return [
    formatMessageList(context, [...receipts].reverse(), receipt =>
      formatAmountLine(formatDate(receipt.date), getCreditedAmount(receipt)),
    ),
    [formatTotalLine(context, sumBy(receipts, getCreditedAmount))],
  ];
}

export async function buildPartyReceipts(
  company: CompanyContext,
  { ledgerId, period }: PartyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const { balance, rows } = await getPartyStatement(company, {
    ledgerId,
    period,
    voucherType: 'receipt',
  });
  const table = buildReceiptsTable(
    context,
    [balance.name, formatPeriod(period)],
    rows,
  );
  return prepareReportDocument(context, table, describeReceipts(context, rows));
}
