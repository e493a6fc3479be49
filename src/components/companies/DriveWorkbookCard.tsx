import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriveFile } from '../../api/driveApi';
import { useCompanyDownload } from '../../hooks/companies/useCompanyDownload';
import { useSyncProgress } from '../../hooks/sync/useSyncProgress';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MenuLink } from '../common/MenuLink';
import { ProgressBar } from '../common/ProgressBar';
import { FailureDetails } from '../sync/FailureDetails';

/** A workbook that the phone does not have yet. A press starts its first import. */
export function DriveWorkbookCard({ file }: { file: DriveFile }): ReactElement {
  const { t } = useTranslation('sync');
  const { failure, startDownload } = useCompanyDownload(file.id);
  const progress = useSyncProgress(file.id);
  if (progress !== undefined) {
    return (
      <Card>
        <AppText variant="strong">{file.name}</AppText>
        <ProgressBar
          fraction={progress}
          label={t('companies.downloading', {
            percent: Math.round(progress * 100),
          })}
        />
      </Card>
    );
  }
  return (
    <>
      <Card hasPadding={false}>
        <MenuLink
          icon={CloudDownload}
          label={file.name}
          description={t('companies.notDownloaded')}
          onPress={startDownload}
        />
      </Card>
      {failure && <FailureDetails failure={failure} onRetry={startDownload} />}
    </>
  );
}
