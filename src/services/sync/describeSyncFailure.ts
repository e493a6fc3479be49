import type { i18n as I18n } from 'i18next';
import { describeWorkbookIssue } from './describeWorkbookIssue';
import type { SyncFailure } from './syncFailure';

interface FailureDescription {
  title: string;
  /** What the owner can do about it. */
  advice: string;
  /** One sentence for each error in the workbook, with its location. */
  details: string[];
}

export function describeSyncFailure(
  i18n: I18n,
  { kind, issues = [] }: SyncFailure,
): FailureDescription {
  return {
    title: i18n.t(`sync:failures.${kind}.title`),
    advice: i18n.t(`sync:failures.${kind}.advice`),
    details: issues.map(issue => describeWorkbookIssue(i18n, issue)),
  };
}

/** Returns the cause and the advice as one message. */
export function formatSyncFailure(i18n: I18n, failure: SyncFailure): string {
  const { title, advice } = describeSyncFailure(i18n, failure);
  return i18n.t('sync:failureText', { title, advice });
}
