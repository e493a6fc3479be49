import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingAction } from '../../hooks/sharing/useSharingAction';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { describeDocumentError } from '../../services/documents/documentError';
import type { PreparedDocument } from '../../services/documents/preparedDocument';
import { printDocument, sharePdf } from '../../services/sharing/shareDocument';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface PrintAndShareButtonsProps {
  getDocument(): Promise<PreparedDocument>;
  /** Appears below the two buttons, and gives the reason if sharing is disabled. */
  sendButton?: ReactElement | null;
}

/** The content of a document screen's footer. */
export function PrintAndShareButtons({
  getDocument,
  sendButton,
}: PrintAndShareButtonsProps): ReactElement {
  const { t } = useTranslation('documents');
  const account = useAccount();
  const print = useAction(
    async () => printDocument(account, await getDocument()),
    describeDocumentError,
  );
  const share = useSharingAction(async () =>
    sharePdf(account, await getDocument()),
  );
  const isDisabled = share.disabledReason !== undefined;
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Printer}
          label={t('actions.print')}
          isLoading={print.isRunning}
          onPress={print.run}
        />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('actions.sharePdf')}
          isDisabled={isDisabled}
          isLoading={share.isRunning}
          onPress={share.run}
        />
      </ButtonRow>
      {sendButton}
      {isDisabled && !sendButton && (
        <AppText variant="caption" color="secondaryText" align="center">
          {share.disabledReason}
        </AppText>
      )}
    </>
  );
}
