import type { Period } from '../../accounting/periods';
import { renderConfirmationSheet } from '../../documents/confirmationSheet';
import { renderPage } from '../../documents/page';
import { getVoucherNames } from '../../documents/voucher/voucherTitle';
import type { CompanyContext } from '../companyContext';
import type { DocumentContext } from './documentContext';
import { assertPdfRowCount } from './documentError';
import type { PartyPeriodRequest } from './documentRequest';
import { requireParty } from './partyDetails';
import { getPartyStatement, prepareBalanceDocument } from './partyStatement';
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
export function buildPartyConfirmation(
  company: CompanyContext,
  request: PartyPeriodRequest,
): Promise<PreparedDocument> {
  const today = company.account.runtime.getToday();
  const { from, to } = request.period;
  const period = { from, to: from <= today ? Math.min(to, today) : to };
  return prepareBalanceDocument(
    company,
    { ...request, period },
    context => renderConfirmation(company, context, request.ledgerId, period),
    [company.account.runtime.i18n.t('documents:message.confirm')],
  );
}
