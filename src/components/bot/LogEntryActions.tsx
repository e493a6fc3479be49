import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showSuccessToast } from '../../hooks/toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import type { BotLogEntry } from '../../services/bot/botLog';
import { isLinkableChat, unlinkChat } from '../../services/bot/senderLink';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { requeueShare } from '../../services/shareQueue/shareQueue';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { LedgerPermissionSheet } from './LedgerPermissionSheet';
import { LinkSenderSheets } from './LinkSenderSheets';

/** The corrections that the owner can make from one log entry. */
export function LogEntryActions({
  entry,
}: {
  entry: BotLogEntry;
}): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const [openSheet, setOpenSheet] = useState<'link' | 'ledgers' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { chatId, companyId, mobileNumber, linkedNumber, shareState } = entry;
  const requeue = useAction(() => requeueShare(account, entry.entryId));
  const unlink = useAction(async () => {
    await unlinkChat(account, chatId);
    showSuccessToast(t('link.unlinked'));
  });
  const canLink =
    entry.result === 'unknownSender' &&
    linkedNumber === null &&
    (mobileNumber !== null || isLinkableChat(chatId));

  return (
    <View style={styles.actions}>
      {canLink && (
        <Chip
          tone="primary"
          icon={Link}
          label={t('link.title')}
          onPress={() => setOpenSheet('link')}
        />
      )}
      {linkedNumber !== null && (
        <Chip
          icon={Unlink}
          label={t('link.unlink', {
            mobileNumber: formatMobileNumber(linkedNumber),
          })}
          onPress={unlink.run}
        />
      )}
      {(entry.reason === 'sharedNumber' || entry.permissionCount > 0) && (
        <Chip
          tone="primary"
          icon={ListChecks}
          label={t('ledgers.title')}
          onPress={() => setOpenSheet('ledgers')}
        />
      )}
      {(shareState === 'opened' || shareState === 'dismissed') && (
        <Chip icon={RotateCw} label={t('log.requeue')} onPress={requeue.run} />
      )}
      {openSheet === 'link' && (
        <LinkSenderSheets entry={entry} onClose={closeSheet} />
      )}
      {openSheet === 'ledgers' && companyId && mobileNumber && (
        <LedgerPermissionSheet
          companyId={companyId}
          mobileNumber={mobileNumber}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
