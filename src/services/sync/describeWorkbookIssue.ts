import type { WorkbookIssue } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import { formatBalance, groupDigits } from '../../accounting/money';

function describeLocation(
  i18n: I18n,
  { sheet, row, column }: WorkbookIssue,
): string {
  return [
    sheet && i18n.t('workbook:location.sheet', { sheet }),
    row && i18n.t('workbook:location.row', { row }),
    column && i18n.t('workbook:location.column', { column }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns a translated message with the issue's sheet, row, column and value, and the remedy. */
export function describeWorkbookIssue(
  i18n: I18n,
  issue: WorkbookIssue,
): string {
  const location = describeLocation(i18n, issue);
  const problem = i18n.t(`workbook:issues.${issue.code}`, {
    value: issue.value ?? '',
    choices: issue.choices?.join(', ') ?? '',
    limit: groupDigits(String(issue.limit ?? '')),
    difference: formatBalance(issue.difference ?? 0),
  });
  return location === '' ? problem : `${location}: ${problem}`;
}
