import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SyncRefreshControl } from '../../components/common/SyncRefreshControl';
import { FailureDetails } from '../../components/sync/FailureDetails';
import { IssueCard } from '../../components/sync/IssueCard';
import { StaleExportBanner } from '../../components/sync/StaleExportBanner';
import { SyncHistory } from '../../components/sync/SyncHistory';
import { SyncNowButton } from '../../components/sync/SyncNowButton';
import { SyncTimesCard } from '../../components/sync/SyncTimesCard';
import { TallyComparisonCard } from '../../components/sync/TallyComparisonCard';
import { useSyncLog, useTallyComparison } from '../../hooks/sync/useSyncLog';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';

export function SyncLogScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { name } = useCompanyOverview();
  const statusQuery = useSyncStatus();
  const logQuery = useSyncLog();
  const comparisonQuery = useTallyComparison();
  return (
    <Screen title={t('log.title')} subtitle={name} footer={<SyncNowButton />}>
      <QueryView query={statusQuery}>
        {status => (
          <ScrollContent refreshControl={<SyncRefreshControl />}>
            {status.failure ? (
              <FailureDetails failure={status.failure} />
            ) : (
              <StaleExportBanner status={status} />
            )}
            <SyncTimesCard status={status} />
            <QueryView query={comparisonQuery}>
              {comparison => <TallyComparisonCard {...comparison} />}
            </QueryView>
            {status.warningCount > 0 && (
              <IssueCard
                title={t('log.warnings', { count: status.warningCount })}
                issues={status.warnings}
              />
            )}
            <QueryView query={logQuery}>
              {entries => <SyncHistory entries={entries} />}
            </QueryView>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
