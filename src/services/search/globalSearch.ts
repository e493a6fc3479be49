import type { i18n as I18n } from 'i18next';
import { findNumerals } from '../../accounting/numerals';
import {
  type NameMatch,
  selectItemCandidates,
  selectLedgerCandidates,
  type VoucherMatch,
} from '../../database/books/searchQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { splitSearchWords } from '../reports/textFilter';
import {
  type Candidate,
  getSearchFragments,
  MAX_CANDIDATE_COUNT,
  rankCandidates,
} from './fuzzyMatch';
import { findVouchers } from './voucherNumberSearch';

const MAX_WORD_COUNT = 6;

const REPORT_NAMES = [
  'receivables',
  'payables',
  'balanceSheet',
  'profitAndLoss',
  'trialBalance',
  'groupSummary',
  'dayBook',
  'cashBankBook',
  'salesRegister',
  'purchaseRegister',
  'stockSummary',
  'posBills',
  'ledgers',
  'items',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export type SearchHit =
  | { kind: 'report'; id: ReportName }
  | ({ kind: 'ledger' | 'item' } & NameMatch)
  | ({ kind: 'voucher' } & VoucherMatch);

function createReportCandidates(i18n: I18n): Candidate<SearchHit>[] {
  return REPORT_NAMES.map(id => ({
    text: `${i18n.t(`search:reports.${id}`)} ${i18n.t(`search:keywords.${id}`)}`,
    value: { kind: 'report', id },
  }));
}

function createNameCandidates(
  kind: 'ledger' | 'item',
  matches: NameMatch[],
): Candidate<SearchHit>[] {
  return matches.map(match => ({
    text: match.name,
    value: { kind, ...match },
  }));
}

async function findNames(
  reader: SqlReader,
  i18n: I18n,
  words: string[],
): Promise<SearchHit[]> {
  const fragments = getSearchFragments(words);
  const terms = { numerals: findNumerals(words.join(' ')), fragments };
  const candidates = [
    ...createReportCandidates(i18n),
    ...createNameCandidates(
      'ledger',
      await selectLedgerCandidates(reader, terms, MAX_CANDIDATE_COUNT),
    ),
    ...createNameCandidates(
      'item',
      await selectItemCandidates(reader, terms, MAX_CANDIDATE_COUNT),
    ),
  ].filter(({ text }) =>
    fragments.some(fragment => text.toLowerCase().includes(fragment)),
  );
  return rankCandidates(candidates, words);
}

/** Finds reports, ledgers and items by name and vouchers by number, best match first. A blank text lists the reports. */
export async function searchCompany(
  company: CompanyContext,
  searchText: string,
): Promise<SearchHit[]> {
  const words = splitSearchWords(searchText).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return REPORT_NAMES.map(id => ({ kind: 'report', id }));
  }
  return company.books.read(async reader => [
    ...(await findVouchers(reader, words)).map((match): SearchHit => ({
      kind: 'voucher',
      ...match,
    })),
    ...(await findNames(reader, company.account.runtime.i18n, words)),
  ]);
}
