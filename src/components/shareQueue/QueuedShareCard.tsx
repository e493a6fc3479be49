import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShareAction } from '../../hooks/shareQueue/useShareAction';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { getSenderLabel } from '../../services/bot/botLog';
import type { ShareOutcome } from '../../services/shareQueue/openShare';
import {
  dismissShares,
  type QueuedShare,
} from '../../services/shareQueue/shareQueue';
import { spacing } from '../../theme';
import { RequestCaption } from '../bot/RequestCaption';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface QueuedShareCardProps {
  share: QueuedShare;
  onSend(share: QueuedShare): Promise<ShareOutcome>;
}

export function QueuedShareCard({
  share,
  onSend,
}: QueuedShareCardProps): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const send = useShareAction(() => onSend(share));
  const dismiss = useAction(() => dismissShares(account, [share.entryId]));
  return (
    <Card>
      <View>
        <AppText variant="strong" numberOfLines={2}>
          {getSenderLabel(share)}
        </AppText>
        <RequestCaption {...share} />
      </View>
      <View style={styles.file}>
        <IconTile icon={FileText} tone="danger" />
        <AppText variant="caption" style={styles.fileName}>
          {share.fileName}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('queue.dismiss')}
          onPress={dismiss.run}
        />
        <Button
          icon={Send}
          label={t('queue.send')}
          isDisabled={send.disabledReason !== undefined}
          isLoading={send.isRunning}
          onPress={send.run}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fileName: { flex: 1 },
});
