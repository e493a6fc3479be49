import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingAction } from '../../hooks/sharing/useSharingAction';
import { useAccount } from '../../hooks/useAccount';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import {
  type ChatRecipient,
  sendMessage,
} from '../../services/sharing/sendToChat';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { LabelledValue } from '../common/LabelledValue';
import { DemoContactSheet } from './DemoContactSheet';
import { MessagePreview } from './MessagePreview';

interface ReminderSheetProps {
  recipient: ChatRecipient;
  message: string;
  onClose(): void;
}

/** Asks before sending, because with Auto-send a stray tap on a list row would reach the party. */
export function ReminderSheet({
  recipient,
  message,
  onClose,
}: ReminderSheetProps): ReactElement {
  const { t } = useTranslation('outstanding');
  const account = useAccount();
  const send = useSharingAction(async () => {
    await sendMessage(account, message, recipient);
    onClose();
  });

  if (account.isDemo) {
    return (
      <DemoContactSheet
        {...recipient}
        kind="message"
        message={message}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={t('reminder.title', { name: recipient.name })}
      onClose={onClose}
    >
      <LabelledValue
        label={t('columns.mobile')}
        value={formatMobileNumber(recipient.mobileNumber)}
      />
      <MessagePreview message={message} />
      <Button
        icon={Send}
        label={t('reminder.send')}
        isLoading={send.isRunning}
        disabledReason={send.disabledReason}
        onPress={send.run}
      />
    </BottomSheet>
  );
}
