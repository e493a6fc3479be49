import {
  type PartyDetails,
  selectPartyDetails,
} from '../../database/books/partyDocumentQueries';
import type { CompanyContext } from '../companyContext';
import { requireFound } from './documentError';

/** Rejects for a cash, bank or income ledger, whose entries are not one party's business. */
export async function requireParty(
  company: CompanyContext,
  ledgerId: string,
): Promise<PartyDetails> {
  return requireFound(
    company.account.runtime.i18n,
    await company.books.read(reader => selectPartyDetails(reader, ledgerId)),
  );
}
