import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBotOverview } from '../../hooks/bot/useBotOverview';
import { useShareAction } from '../../hooks/shareQueue/useShareAction';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sendQueuedShares } from '../../services/shareQueue/deliverShares';
import { Banner } from '../common/Banner';

/** Says why the PDFs are waiting, and offers the quickest way to send them. */
export function QueueBanner(): ReactElement | null {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const navigation = useAppNavigation();
  const { data: overview } = useBotOverview();
  const sendAll = useShareAction(() => sendQueuedShares(account));

  if (!overview) {
    return null;
  }
  if (sendAll.disabledReason) {
    return <Banner tone="danger" message={sendAll.disabledReason} />;
  }
  if (
    overview.config.isAutoSendEnabled &&
    overview.device.isAccessibilityEnabled &&
    !account.isDemo
  ) {
    return (
      <Banner
        icon={Send}
        message={t('queue.autoSendHint')}
        action={{ label: t('queue.sendAll'), onPress: sendAll.run }}
      />
    );
  }
  return (
    <Banner
      message={t('queue.manualHint')}
      action={{
        label: t('autoSend.switch'),
        onPress: () => navigation.push('AutoSendSettings'),
      }}
    />
  );
}
