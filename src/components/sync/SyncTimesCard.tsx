import type { TFunction } from 'i18next';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../accounting/dates';
import { useDependencies } from '../../hooks/useRuntime';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/LabelledValue';

function formatAge(t: TFunction<'sync'>, ageMs: number): string {
  const age = moment.duration(ageMs);
  if (age.asDays() >= 1) {
    return t('log.days', { count: Math.floor(age.asDays()) });
  }
  return age.asHours() >= 1
    ? t('log.hours', { count: age.hours() })
    : t('log.underAnHour');
}

export function SyncTimesCard({
  status,
}: {
  status: SyncStatus;
}): ReactElement {
  const { t } = useTranslation('sync');
  const { clock } = useDependencies();
  const { lastSyncedAt, exportedAt, isExportStale } = status;
  return (
    <Card>
      <LabelledValue
        label={t('log.lastSynced')}
        value={formatTimestamp(lastSyncedAt)}
      />
      {exportedAt !== null && (
        <>
          <LabelledValue
            label={t('log.lastExport')}
            value={formatTimestamp(exportedAt)}
          />
          <LabelledValue
            label={t('log.exportAge')}
            value={formatAge(t, clock.getTimestamp() - exportedAt)}
            color={isExportStale ? 'warning' : 'text'}
          />
        </>
      )}
    </Card>
  );
}
