import { useEffect, useEffectEvent } from 'react';
import { getNotifiedFailures } from '../../services/sync/syncNotification';
import { openCompany } from '../../store/slices/companySlice';
import { useAppNavigation } from '../useAppNavigation';
import { useCompany } from '../useCompany';
import { useDependencies } from '../useRuntime';
import { useAppDispatch } from '../useStore';

/** A press on the sync notification opens its company, or the sync log if that company is open. */
export function useSyncNotificationPress(): void {
  const { notifications } = useDependencies();
  const { account, workbookId } = useCompany();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  const handlePress = useEffectEvent(async () => {
    const [failure] = await getNotifiedFailures(account);
    if (failure && failure.workbookId !== workbookId) {
      await dispatch(openCompany(account, failure));
    } else {
      navigation.navigate('SyncLog');
    }
  });

  useEffect(
    () =>
      notifications.addPressListener(topic => {
        if (topic === 'sync') {
          handlePress();
        }
      }),
    [notifications],
  );
}
