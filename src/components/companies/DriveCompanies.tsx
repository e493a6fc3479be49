import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriveWorkbooks } from '../../hooks/companies/useDriveWorkbooks';
import type { Firm } from '../../services/companies/firms';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { SectionTitle } from '../common/SectionTitle';
import { FailureDetails } from '../sync/FailureDetails';
import { DriveWorkbookCard } from './DriveWorkbookCard';

interface DriveCompaniesProps extends DriveWorkbooks {
  downloadedFirms: Firm[];
}

/** The workbooks in Drive that are not among `downloadedFirms`. */
export function DriveCompanies({
  files,
  failure,
  reloadFiles,
  downloadedFirms,
}: DriveCompaniesProps): ReactElement {
  const { t } = useTranslation('sync');
  if (failure) {
    return <FailureDetails failure={failure} onRetry={reloadFiles} />;
  }
  if (!files) {
    return <LoadingState />;
  }
  if (files.length === 0 && downloadedFirms.length === 0) {
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('companies.emptyTitle')}
        hint={t('companies.emptyHint')}
        action={{ label: t('actions.refresh'), onPress: reloadFiles }}
      />
    );
  }
  const downloadedIds = new Set(
    downloadedFirms.flatMap(firm =>
      firm.workbooks.map(workbook => workbook.workbookId),
    ),
  );
  const newFiles = files.filter(file => !downloadedIds.has(file.id));
  return (
    <>
      <SectionTitle title={t('companies.inDrive')} />
      {newFiles.map(file => (
        <DriveWorkbookCard key={file.id} file={file} />
      ))}
      {newFiles.length === 0 && (
        <Banner message={t('companies.allDownloaded')} />
      )}
    </>
  );
}
