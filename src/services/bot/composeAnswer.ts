import { formatDate, getLocalDate } from '../../accounting/dates';
import { formatPeriod, type Period } from '../../accounting/periods';
import type { DownloadedWorkbook } from '../../database/account/workbookQueries';
import { selectLatestVoucherDate } from '../../database/books/companyQueries';
import type { AccountContext } from '../accountContext';
import type { Firm } from '../companies/firms';
import { type CompanyContext, getCompanyContext } from '../companyContext';
import { buildDocument } from '../documents/buildDocument';
import type { DocumentRequest } from '../documents/documentRequest';
import { formatBold } from '../documents/messageText';
import { getSyncStatus } from '../sync/syncStatus';
import { type Grant, openGrantedBooks } from './authorization';
import type { BotConfig } from './botConfig';
import { formatHelpText } from './helpText';
import {
  getKeywordPeriod,
  getOwnerRequest,
  getPartyRequest,
} from './keywordRequests';
import {
  isOwnerKeyword,
  type Keyword,
  type OwnerKeyword,
  type PartyKeyword,
} from './keywords';

interface Attachment {
  workbookId: string;
  request: DocumentRequest;
  fileName: string;
}

/** The part of a reply that one grant permits. */
export interface Answer {
  text: string;
  /** Null for help and for an empty result. */
  attachment: Attachment | null;
}

/** Adds the date of the data to `message`, and says whether a PDF follows. */
async function createAnswer(
  company: CompanyContext,
  message: string,
  attachment: Attachment | null,
): Promise<Answer> {
  const { t } = company.account.runtime.i18n;
  const { exportedAt, lastSyncedAt } = await getSyncStatus(company);
  const date = formatDate(getLocalDate(exportedAt ?? lastSyncedAt));
  const footer = t(
    attachment ? 'bot:reply.footerWithPdf' : 'bot:reply.footer',
    { date },
  );
  return { text: `${message}\n\n${footer}`, attachment };
}

async function getGrantedRequest(
  company: CompanyContext,
  { party, isOwner }: Grant,
  keyword: PartyKeyword | OwnerKeyword,
  period: Period,
): Promise<DocumentRequest> {
  if (isOwnerKeyword(keyword) && isOwner) {
    return getOwnerRequest(keyword, period);
  }
  if (!isOwnerKeyword(keyword) && party) {
    return getPartyRequest(company, keyword, party.ledgerId, period);
  }
  throw new Error(`The grant does not cover the keyword "${keyword}"`);
}

/**
 * Returns the newest workbook that starts by the end of `period`. An earlier year's must also have
 * a voucher in `period`: without one, it precedes a workbook that is not downloaded.
 */
async function findPeriodWorkbook(
  account: AccountContext,
  { workbooks }: Firm,
  period: Period,
): Promise<DownloadedWorkbook | undefined> {
  const workbook = workbooks.find(({ booksFrom }) => booksFrom <= period.to);
  if (!workbook || workbook === workbooks[0]) {
    return workbook;
  }
  const latestDate = await getCompanyContext(account, workbook).books.read(
    reader => selectLatestVoucherDate(reader, period.to),
  );
  return latestDate !== null && latestDate >= period.from
    ? workbook
    : undefined;
}

export async function composeAnswer(
  account: AccountContext,
  config: BotConfig,
  grant: Grant,
  keyword: Keyword,
): Promise<Answer> {
  const { i18n } = account.runtime;
  const { name, workbooks } = grant.firm;
  const newestCompany = getCompanyContext(account, workbooks[0]);
  if (keyword === 'help') {
    return createAnswer(
      newestCompany,
      formatHelpText(i18n, config, grant),
      null,
    );
  }
  const period = await getKeywordPeriod(newestCompany, keyword);
  const workbook = await findPeriodWorkbook(account, grant.firm, period);
  const company =
    workbook && (await openGrantedBooks(account, grant, workbook));
  if (!company) {
    const notice = i18n.t('bot:reply.noBooks', {
      period: formatPeriod(period),
    });
    return createAnswer(newestCompany, `${formatBold(name)}\n${notice}`, null);
  }
  const request = await getGrantedRequest(company, grant, keyword, {
    from: Math.max(period.from, workbook.booksFrom),
    to: period.to,
  });
  const { message, fileName, isEmpty } = await buildDocument(company, request);
  if (isEmpty && keyword === 'allBills') {
    const notice = i18n.t('bot:reply.noBillsThisMonth');
    return createAnswer(company, `${formatBold(name)}\n${notice}`, null);
  }
  return createAnswer(
    company,
    message,
    isEmpty ? null : { workbookId: company.workbookId, request, fileName },
  );
}
