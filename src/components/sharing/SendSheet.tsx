import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingAction } from '../../hooks/sharing/useSharingAction';
import { useAccount } from '../../hooks/useAccount';
import type { PreparedDocument } from '../../services/documents/preparedDocument';
import {
  sendDocument,
  sendMessage,
  type SendOutcome,
} from '../../services/sharing/sendToChat';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { DemoContactSheet } from '../contacts/DemoContactSheet';
import { MessagePreview } from '../contacts/MessagePreview';
import { NumberChips } from './NumberChips';

interface SendSheetProps {
  name: string;
  /** At least one E.164 number. */
  mobileNumbers: string[];
  document: PreparedDocument;
  onClose(): void;
}

/** Shows the message and the number before anything leaves the app. Open while it is mounted. */
export function SendSheet({
  name,
  mobileNumbers,
  document,
  onClose,
}: SendSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const account = useAccount();
  const [mobileNumber, setMobileNumber] = useState(mobileNumbers[0]);
  const [demoResult, setDemoResult] = useState<{ fileName?: string } | null>(
    null,
  );
  const recipient = { name, mobileNumber };

  function handleOutcome(outcome: SendOutcome, fileName?: string): void {
    if (outcome === 'demo') {
      setDemoResult({ fileName });
    } else {
      onClose();
    }
  }

  const sendPdf = useSharingAction(async () =>
    handleOutcome(
      await sendDocument(account, document, recipient),
      document.fileName,
    ),
  );
  const sendText = useSharingAction(async () =>
    handleOutcome(await sendMessage(account, document.message, recipient)),
  );

  if (demoResult) {
    return (
      <DemoContactSheet
        kind="message"
        {...recipient}
        {...demoResult}
        message={document.message}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={t('send.title', { name })} onClose={onClose}>
      <NumberChips
        mobileNumbers={mobileNumbers}
        value={mobileNumber}
        onChange={setMobileNumber}
      />
      <MessagePreview message={document.message} fileName={document.fileName} />
      <AppText variant="caption" color="secondaryText">
        {t('send.hint')}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('send.message')}
          isLoading={sendText.isRunning}
          onPress={sendText.run}
        />
        <Button
          icon={FileText}
          label={t('send.pdf')}
          isLoading={sendPdf.isRunning}
          onPress={sendPdf.run}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
