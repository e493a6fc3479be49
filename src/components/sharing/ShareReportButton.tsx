import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportTable } from '../../documents/reportTable';
import { useSharingAction } from '../../hooks/sharing/useSharingAction';
import { useCompany } from '../../hooks/useCompany';
import {
  type ReportFormat,
  shareReport,
} from '../../services/sharing/shareDocument';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';

interface ShareReportButtonProps {
  /** Returns every row of the report, not only the loaded page. */
  getTable(format: ReportFormat): Promise<ReportTable> | ReportTable;
}

export function ShareReportButton({
  getTable,
}: ShareReportButtonProps): ReactElement {
  const { t } = useTranslation('documents');
  const company = useCompany();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useSharingAction(async (format: ReportFormat) => {
    setIsSheetOpen(false);
    await shareReport(company, await getTable(format), format);
  });
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('actions.share')}
        isLoading={share.isRunning}
        disabledReason={share.disabledReason}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<ReportFormat>
          title={t('shareReport.title')}
          options={[
            {
              value: 'pdf',
              label: t('actions.sharePdf'),
              description: t('shareReport.pdfHint'),
              icon: FileText,
            },
            {
              value: 'csv',
              label: t('actions.shareCsv'),
              description: t('shareReport.csvHint'),
              icon: FileSpreadsheet,
            },
          ]}
          onSelect={share.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
