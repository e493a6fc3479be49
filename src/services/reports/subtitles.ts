import type { i18n as I18n } from 'i18next';
import { formatPeriod } from '../../accounting/periods';
import type { ReportRequest } from './reportRequest';

/** `subjectName` is the name of the ledger, group or item that the report is about. */
export function createSubtitles(
  i18n: I18n,
  { period, searchText }: ReportRequest,
  subjectName?: string,
): string[] {
  return [
    ...(subjectName ? [subjectName] : []),
    formatPeriod(period),
    ...(searchText?.trim()
      ? [i18n.t('financial:searchNote', { searchText })]
      : []),
  ];
}

/** For a report whose totals, if any, cover only the matching rows. A blank `searchText` has no subtitle. */
export function createSearchSubtitles(i18n: I18n, searchText = ''): string[] {
  return searchText.trim() ? [i18n.t('search:subtitle', { searchText })] : [];
}
