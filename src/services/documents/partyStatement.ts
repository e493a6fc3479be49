import { isPartyRole } from '../../accounting/ledgerRoles';
import { formatPeriod, type Period } from '../../accounting/periods';
import type { LedgerPeriodBalance } from '../../database/books/balanceQueries';
import { selectPartyNarrations } from '../../database/books/partyDocumentQueries';
import { buildFileName } from '../../documents/fileName';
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
  formatBalanceLine,
  formatBold,
  formatMessage,
  type MessageParagraph,
} from './messageText';
import type { PreparedDocument } from './preparedDocument';
import { renderReportHtml } from './reportDocument';
import { getPrintConfig } from './storedPrintConfig';

/** Reads no rows, so a message about a long statement is as quick as one about a short statement. */
async function getPartyBalance(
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
  if (!blocks.narration) {
    return { balance, rows };
  }
  const narrations = await company.books.read(reader =>
    selectPartyNarrations(reader, request.ledgerId, request.period),
  );
  const partyRows = rows.map(row => ({
    ...row,
    particulars:
      [row.particulars, narrations?.get(row.voucherId)]
        .filter(Boolean)
        .join(': ') || null,
  }));
  return { balance, rows: partyRows };
}

function describeBalance(
  { i18n: { t } }: DocumentContext,
  balance: LedgerPeriodBalance,
): MessageParagraph {
  return [
    formatBalanceLine(t('columns.openingBalance'), balance.openingBalance),
    formatAmountLine(t('columns.debit'), balance.debitTotal),
    formatAmountLine(t('columns.credit'), balance.creditTotal),
    formatBold(
      formatBalanceLine(t('columns.closingBalance'), balance.closingBalance),
    ),
  ];
}

/** The statement and the confirmation share their message, which is the party's balances. */
export async function prepareBalanceDocument(
  company: CompanyContext,
  { kind, ledgerId, period }: PartyPeriodRequest,
  renderHtml: (context: DocumentContext) => Promise<string>,
  closingParagraph: MessageParagraph = [],
): Promise<PreparedDocument> {
  const context = await getDocumentContext(company);
  const balance = await getPartyBalance(company, ledgerId, period);
  const { name, openingBalance, debitTotal, creditTotal } = balance;
  const headings = [
    context.i18n.t(`documents:titles.${kind}`),
    name,
    formatPeriod(period),
  ];
  return {
    fileName: buildFileName(headings, 'pdf'),
    message: formatMessage(context, [
      headings,
      describeBalance(context, balance),
      closingParagraph,
    ]),
    isEmpty: openingBalance === 0 && debitTotal === 0 && creditTotal === 0,
    renderHtml: () => renderHtml(context),
  };
}

export function buildPartyStatement(
  company: CompanyContext,
  request: PartyPeriodRequest,
): Promise<PreparedDocument> {
  return prepareBalanceDocument(company, request, async context => {
    const statement = await getPartyStatement(company, request);
    return renderReportHtml(
      context,
      buildStatementTable(context.i18n, request, statement),
    );
  });
}
