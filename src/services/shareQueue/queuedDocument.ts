import type { AccountContext } from '../accountContext';
import { authorizeRequest, openGrantedBooks } from '../bot/authorization';
import { getBotConfig } from '../bot/botConfig';
import type { CompanyContext } from '../companyContext';
import { buildDocument } from '../documents/buildDocument';
import { DocumentError } from '../documents/documentError';
import type { PreparedDocument } from '../documents/preparedDocument';
import type { QueuedShare } from './shareQueue';

/** Returns the books of `share`, or null if the same request would now be denied. */
export async function authorizeShare(
  account: AccountContext,
  share: QueuedShare,
): Promise<CompanyContext | null> {
  const { grants } = await authorizeRequest(
    account,
    await getBotConfig(account),
    share.mobileNumber,
    share.keyword,
  );
  const grant = grants.find(
    ({ firm, party }) =>
      firm.companyId === share.companyId &&
      (party?.ledgerId ?? null) === share.ledgerId,
  );
  const workbook = grant?.firm.workbooks.find(
    ({ workbookId }) => workbookId === share.workbookId,
  );
  return grant && workbook ? openGrantedBooks(account, grant, workbook) : null;
}

/**
 * Builds the document from the current books. Returns null if the recipient has lost access, or if
 * the requested vouchers and bills are no longer the party's.
 */
export async function buildQueuedDocument(
  account: AccountContext,
  share: QueuedShare,
): Promise<PreparedDocument | null> {
  const company = await authorizeShare(account, share);
  if (!company) {
    return null;
  }
  try {
    return await buildDocument(company, JSON.parse(share.requestJson));
  } catch (error) {
    if (error instanceof DocumentError && error.code === 'notFound') {
      return null;
    }
    throw error;
  }
}
