import { useTranslation } from 'react-i18next';
import type { ShareOutcome } from '../../services/shareQueue/openShare';
import {
  type SharingAction,
  useSharingAction,
} from '../sharing/useSharingAction';
import { showErrorToast } from '../toasts';

/** `useSharingAction` for opening a queued PDF. Says so if the PDF was withheld or did not open. */
export function useShareAction(
  operation: () => Promise<ShareOutcome>,
): SharingAction<[]> {
  const { t } = useTranslation('bot');
  return useSharingAction(async () => {
    const outcome = await operation();
    if (outcome === 'withheld' || outcome === 'notOpened') {
      showErrorToast(t(`queue.${outcome}`));
    }
  });
}
