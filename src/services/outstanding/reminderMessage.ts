import { formatDate } from '../../accounting/dates';
import { formatRupees } from '../../accounting/money';
import type { CompanyContext } from '../companyContext';
import { getDocumentContext } from '../documents/documentContext';
import { requireFound } from '../documents/documentError';
import {
  formatMessage,
  formatUpiLine,
  type MessageParagraph,
} from '../documents/messageText';
import { formatBillLines, MAX_LISTED_BILL_COUNT } from './outstandingText';
import { getPartyOutstanding, type PartyOutstanding } from './partyOutstanding';

type BalanceKind =
  'settled' | 'receivable' | 'payable' | 'advancePaid' | 'advanceReceived';

function getBalanceKind({ amount, isAdvance }: PartyOutstanding): BalanceKind {
  if (amount === 0) {
    return 'settled';
  }
  if (isAdvance) {
    return amount > 0 ? 'advancePaid' : 'advanceReceived';
  }
  return amount > 0 ? 'receivable' : 'payable';
}

/**
 * Returns a WhatsApp text with the party's open bills as of today. It requests payment only from a
 * debtor with a debit balance.
 */
export async function composeReminder(
  company: CompanyContext,
  ledgerId: string,
): Promise<string> {
  const { i18n, getToday } = company.account.runtime;
  const outstanding = requireFound(
    i18n,
    await getPartyOutstanding(
      company,
      ledgerId,
      getToday(),
      MAX_LISTED_BILL_COUNT,
    ),
  );
  const context = await getDocumentContext(company);
  const t = i18n.getFixedT(null, 'outstanding', 'reminder');
  const balanceKind = getBalanceKind(outstanding);
  const paymentRequest = [
    outstanding.overdueAmount > 0 &&
      t('overdue', { amount: formatRupees(outstanding.overdueAmount) }),
    t('request'),
    formatUpiLine(context),
  ] satisfies MessageParagraph;
  return formatMessage(context, [
    [
      t('greeting', { name: outstanding.name }),
      t(`balance.${balanceKind}`, {
        amount: formatRupees(Math.abs(outstanding.amount)),
        date: formatDate(outstanding.asOfDate),
      }),
    ],
    formatBillLines(i18n, outstanding),
    balanceKind === 'receivable' ? paymentRequest : [],
  ]);
}
