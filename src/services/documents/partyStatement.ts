import { isPartyRole } from '../../accounting/ledgerRoles';
import { formatBalance } from '../../accounting/money';
import { formatPeriod, type Period } from '../../accounting/periods';
import type { LedgerPeriodBalance } from '../../database/books/balanceQueries';
import { selectPartyNarrations } from '../../database/books/partyDocumentQueries';
import { buildFileName } from '../../documents/fileName';
import type { ReportTable } from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import { getLedgerBalances } from '../financial/ledgerBalances';
import {
  getLedgerStatement,
  type LedgerStatement,
  type StatementRequest,
} from '../financial/ledgerStatement';
import { buildStatementTable } from '../financial/statementTable';
import { type DocumentContext, getDocumentContext } from './documentContext';
import { requireFound } from './documentError';
import type { PartyPeriodRequest } from './documentRequest';
import {
  formatAmountLine,
  formatBold,
  formatMessage,
  type MessageParagraph,
} from './messageText';
import type { PreparedDocument } from './preparedDocument';
import { renderReportHtml } from './reportDocument';
import { getPrintConfig } from './storedPrintConfig';

/** Reads no rows, so a message about a long statement is as quick as one about a short statement. */
export async function getPartyBalance(
  company: CompanyContext,
  ledgerId: string,
  period: Period,
): Promise<LedgerPeriodBalance> {
  const balances = await getLedgerBalances(company, period, { ledgerId });
  return requireFound(
    company.account.runtime.i18n,
    balances.find(({ role }) => isPartyRole(role)),
  );
}

/** The rows name no other party. A narration appears in `particulars` only if Print Config turns it on. */
export async function getPartyStatement(
  company: CompanyContext,
  request: Omit<StatementRequest, 'audience' | 'searchText'>,
): Promise<LedgerStatement> {
  const statement = await getLedgerStatement(company, {
    ...request,
    audience: 'party',
  });
  const { balance, rows } = requireFound(
    company.account.runtime.i18n,
    statement && isPartyRole(statement.balance.role) ? statement : null,
  );
  const { blocks } = await getPrintConfig(company);
  const narrations = blocks.narration
    ? await company.books.read(reader =>
        selectPartyNarrations(reader, request.ledgerId, request.period),
      )
    : null;
  const partyRows = rows.map(row => ({
    ...row,
    particulars: [row.particulars, narrations?.get(row.voucherId)]
      .filter(Boolean)
      .join(': '),
    narration: null,
    reference: null,
  }));
  return { balance, rows: partyRows };
}

export async function getPartyStatementTable(
  company: CompanyContext,
  ledgerId: string,
  period: Period,
): Promise<ReportTable> {
  const request = { ledgerId, period };
  return buildStatementTable(
    company.account.runtime.i18n,
    request,
    await getPartyStatement(company, request),
  );
}

export function describeBalance(
  { i18n: { t } }: DocumentContext,
  balance: LedgerPeriodBalance,
): MessageParagraph {
  return [
    `${t('columns.openingBalance')}: ${formatBalance(balance.openingBalance)}`,
    formatAmountLine(t('columns.debit'), balance.debitTotal),
    formatAmountLine(t('columns.credit'), balance.creditTotal),
    formatBold(
      `${t('columns.closingBalance')}: ${formatBalance(balance.closingBalance)}`,
    ),
  ];
}

export function isEmptyBalance(balance: LedgerPeriodBalance): boolean {
  return (
    balance.openingBalance === 0 &&
    balance.debitTotal === 0 &&
    balance.creditTotal === 0
  );
}

export async function buildPartyStatement(
  company: CompanyContext,
  { ledgerId, period }: PartyPeriodRequest,
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const balance = await getPartyBalance(company, ledgerId, period);
  const headings = [
    context.i18n.t('documents:titles.statement'),
    balance.name,
    formatPeriod(period),
  ];
  return {
    fileName: buildFileName(headings, 'pdf'),
    message: formatMessage(context, [
      headings,
      describeBalance(context, balance),
    ]),
    isEmpty: isEmptyBalance(balance),
    renderHtml: async () =>
      renderReportHtml(
        context,
        await getPartyStatementTable(company, ledgerId, period),
      ),
  };
}
