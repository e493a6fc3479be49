import type { ReactElement } from 'react';
import { formatTimestamp } from '../../accounting/dates';
import { useFirms } from '../../hooks/companies/useFirms';
import type { BotLogEntry } from '../../services/bot/botLog';
import { getKeywordName } from '../../services/bot/keywords';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { AppText } from '../common/AppText';
import { formatCaption } from '../common/formatCaption';

type RequestCaptionProps = Pick<
  BotLogEntry,
  'keyword' | 'mobileNumber' | 'timestamp' | 'companyId'
>;

/** `“statement” · 98765 43210 · 5 Apr, 2:30 PM`, and the firm if the phone has several. */
export function RequestCaption({
  keyword,
  mobileNumber,
  timestamp,
  companyId,
}: RequestCaptionProps): ReactElement {
  const { data: firms = [] } = useFirms();
  const parts = [
    `“${getKeywordName(keyword)}”`,
    mobileNumber && formatMobileNumber(mobileNumber),
    formatTimestamp(timestamp),
    firms.length > 1 && firms.find(firm => firm.companyId === companyId)?.name,
  ];
  return (
    <AppText variant="caption" color="secondaryText">
      {formatCaption(parts)}
    </AppText>
  );
}
