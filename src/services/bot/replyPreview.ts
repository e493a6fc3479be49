import { listFirms } from '../companies/firms';
import type { CompanyContext } from '../companyContext';
import type { LedgerContact } from '../contacts/ledgerContact';
import { requireFound } from '../documents/documentError';
import { getBotConfig } from './botConfig';
import { type Answer, composeAnswer } from './composeAnswer';
import type { Keyword } from './keywords';

/** Returns the answer that `party` would get, or an owner number if it is null. Sends and logs nothing. */
export async function previewAnswer(
  { account, companyId }: CompanyContext,
  party: LedgerContact | null,
  keyword: Keyword,
): Promise<Answer> {
  const firms = await listFirms(account);
  const firm = requireFound(
    account.runtime.i18n,
    firms.find(candidate => candidate.companyId === companyId),
  );
  return composeAnswer(
    account,
    await getBotConfig(account),
    { firm, party, isOwner: party === null },
    keyword,
  );
}
