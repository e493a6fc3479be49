import { formatPeriod, type Period } from '../../accounting/periods';
import { renderConfirmationSheet } from '../../documents/confirmationSheet';
import { buildFileName } from '../../documents/fileName';
import { renderPage } from '../../documents/page';
import { getVoucherNames } from '../../documents/voucher/voucherTitle';
import type { CompanyContext } from '../companyContext';
import { type DocumentContext, getDocumentContext } from './documentContext';
import { assertPdfRowCount } from './documentError';
import type { PartyPeriodRequest } from './documentRequest';
import { formatMessage } from './messageText';
import { requireParty } from './partyDetails';
import {
  describeBalance,
  getPartyBalance,
  getPartyStatement,
  isEmptyBalance,
} from './partyStatement';
import type { PreparedDocument } from './preparedDocument';

async function renderConfirmation(
  company: CompanyContext,
  context: DocumentContext,
  ledgerId: string,
  period: Period,
): Promise<string> {
  const { balance, rows } = await getPartyStatement(company, {
    ledgerId,
    period,
  });
  assertPdfRowCount(context.i18n, rows.length);
  const sheet = renderConfirmationSheet(context, {
    party: await requireParty(company, ledgerId),
    period,
    letterDate: company.account.runtime.getToday(),
    openingBalance: balance.openingBalance,
    closingBalance: balance.closingBalance,
    lines: rows.map(({ date, voucherType, voucherNumber, amount }) => ({
      date,
      particulars: `${getVoucherNames({ type: voucherType }).name} ${voucherNumber}`,
      amount,
    })),
  });
  return renderPage(context, context.i18n.t('documents:titles.confirmation'), [
    sheet,
  ]);
}

/** A period that is still running ends today, because a party cannot confirm a future balance. */
export async function buildPartyConfirmation(
  company: CompanyContext,
  request: PartyPeriodRequest,
): Promise<PreparedDocument> {
  const today = company.account.runtime.getToday();
  const { from, to } = request.period;
  const period = { from, to: from <= today ? Math.min(to, today) : to };
  const context = await getDocumentContext(company);
  const balance = await getPartyBalance(company, request.ledgerId, period);
  const headings = [
    context.i18n.t('documents:titles.confirmation'),
    balance.name,
    formatPeriod(period),
  ];
  return {
    fileName: buildFileName(headings, 'pdf'),
    message: formatMessage(context, [
      headings,
      describeBalance(context, balance),
      [context.i18n.t('documents:message.confirm')],
    ]),
    isEmpty: isEmptyBalance(balance),
    renderHtml: () =>
      renderConfirmation(company, context, request.ledgerId, period),
  };
}
