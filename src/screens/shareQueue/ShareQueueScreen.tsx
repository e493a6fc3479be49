import FileCheck from 'lucide-react-native/icons/file-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/bot/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DemoContactSheet } from '../../components/contacts/DemoContactSheet';
import { DismissAllButton } from '../../components/shareQueue/DismissAllButton';
import { QueueBanner } from '../../components/shareQueue/QueueBanner';
import { QueuedShareCard } from '../../components/shareQueue/QueuedShareCard';
import { useAccount } from '../../hooks/useAccount';
import { useAccountQuery } from '../../hooks/useQueries';
import { getSenderLabel } from '../../services/bot/botLog';
import { sendShare } from '../../services/shareQueue/deliverShares';
import type { ShareOutcome } from '../../services/shareQueue/openShare';
import { buildQueuedDocument } from '../../services/shareQueue/queuedDocument';
import {
  listQueuedShares,
  type QueuedShare,
} from '../../services/shareQueue/shareQueue';

export function ShareQueueScreen(): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const query = useAccountQuery(['queuedShares'], listQueuedShares);
  const [demoShare, setDemoShare] = useState<
    (QueuedShare & { message?: string }) | null
  >(null);

  async function handleSend(share: QueuedShare): Promise<ShareOutcome> {
    const outcome = await sendShare(account, share);
    if (outcome === 'demo') {
      const document = await buildQueuedDocument(account, share);
      setDemoShare({ ...share, message: document?.message });
    }
    return outcome;
  }

  return (
    <Screen title={t('queue.title')}>
      <QueryView query={query}>
        {shares => (
          <CardList
            data={shares}
            renderItem={({ item }) => (
              <QueuedShareCard share={item} onSend={handleSend} />
            )}
            ListHeaderComponent={shares.length > 0 ? <QueueBanner /> : null}
            ListFooterComponent={
              shares.length > 1 ? <DismissAllButton shares={shares} /> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon={FileCheck}
                tone="success"
                title={t('queue.empty')}
                hint={t('queue.emptyHint')}
              />
            }
          />
        )}
      </QueryView>
      {demoShare && (
        <DemoContactSheet
          kind="message"
          name={getSenderLabel(demoShare)}
          mobileNumber={demoShare.mobileNumber}
          message={demoShare.message}
          fileName={demoShare.fileName}
          onClose={() => setDemoShare(null)}
        />
      )}
    </Screen>
  );
}
