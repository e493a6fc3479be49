import type { i18n as I18n } from 'i18next';
import { describeSyncFailure } from './describeSyncFailure';
import type { SyncOutcome } from './syncLog';
import type { ChangeCounts } from './voucherDiff';

const COUNT_NAMES = ['addedCount', 'changedCount', 'deletedCount'] as const;

function describeChanges(i18n: I18n, counts: ChangeCounts): string {
  const changes = COUNT_NAMES.filter(name => counts[name] > 0)
    .map(name =>
      i18n.t(`sync:outcomes.${name}`, {
        count: counts[name],
      }),
    )
    .join(', ');
  return changes === ''
    ? i18n.t('sync:outcomes.noChanges')
    : i18n.t('sync:outcomes.updated', { changes });
}

export function describeSyncOutcome(i18n: I18n, outcome: SyncOutcome): string {
  switch (outcome.status) {
    case 'imported':
      return i18n.t('sync:outcomes.imported', {
        count: outcome.voucherCount,
      });
    case 'updated':
      return describeChanges(i18n, outcome);
    case 'failed':
      return describeSyncFailure(i18n, outcome.failure).title;
  }
}
