import { useCallback, useEffect } from 'react';
import { updateNativeFlags } from '../../services/bot/botConfig';
import { logError } from '../../services/logError';
import { useForegroundEffect } from '../useForegroundEffect';
import { useRuntime } from '../useRuntime';
import { useAppSelector } from '../useStore';

/** Keeps the native services in step with the session, and rebinds a listener that the phone has killed. */
export function useBotLifecycle(): void {
  const runtime = useRuntime();
  const accountId = useAppSelector(state => state.session.accountId);
  const updateServices = useCallback(() => {
    updateNativeFlags(runtime)
      .then(() => runtime.dependencies.incomingMessages.rebindListener())
      .catch(error => logError('Native service update', error));
  }, [runtime]);

  useEffect(updateServices, [updateServices, accountId]);
  useForegroundEffect(updateServices);
}
