import { useCallback, useEffect } from 'react';
import { logError } from '../../services/logError';
import { restoreSession, verifySession } from '../../store/sessionThunks';
import { useForegroundEffect } from '../useForegroundEffect';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Restores the session at start, then verifies it once and on each return to the foreground. */
export function useSessionLifecycle(): void {
  const dispatch = useAppDispatch();
  const isRestoring = useAppSelector(state => state.session.isRestoring);
  const startVerification = useCallback(() => {
    dispatch(verifySession()).catch(error =>
      logError('Session verification', error),
    );
  }, [dispatch]);

  useEffect(() => {
    if (isRestoring) {
      dispatch(restoreSession());
    } else {
      startVerification();
    }
  }, [dispatch, isRestoring, startVerification]);
  useForegroundEffect(startVerification);
}
