import { useEffect, useEffectEvent } from 'react';
import { sendQueuedShares } from '../../services/shareQueue/deliverShares';
import { useAccount } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';
import { useDependencies } from '../useRuntime';
import { useShareAction } from './useShareAction';

/** A press opens the oldest PDF in WhatsApp, over the list of the others. The demo shows only the list. */
export function useQueueNotificationPress(): void {
  const { notifications } = useDependencies();
  const account = useAccount();
  const navigation = useAppNavigation();
  const send = useShareAction(() => sendQueuedShares(account));

  const handlePress = useEffectEvent(() => {
    navigation.navigate('ShareQueue');
    if (!account.isDemo) {
      send.run();
    }
  });

  useEffect(
    () =>
      notifications.addPressListener(topic => {
        if (topic === 'shareQueue') {
          handlePress();
        }
      }),
    [notifications],
  );
}
