import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import {
  dismissShares,
  type QueuedShare,
} from '../../services/shareQueue/shareQueue';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function DismissAllButton({
  shares,
}: {
  shares: QueuedShare[];
}): ReactElement {
  const { t } = useTranslation('bot');
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const dismiss = useAction(() => {
    setIsConfirming(false);
    return dismissShares(
      account,
      shares.map(share => share.entryId),
    );
  });
  return (
    <>
      <Button
        variant="text"
        label={t('queue.dismissAll')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('queue.dismissAll')}
          message={t('queue.dismissAllMessage')}
          confirmLabel={t('queue.dismissAllConfirm', {
            shareCount: shares.length,
          })}
          onConfirm={dismiss.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
