import { useTranslation } from 'react-i18next';
import type { SyncFailure } from '../../services/sync/syncFailure';
import { requireSignIn } from '../../store/sessionThunks';
import { useAppDispatch } from '../useStore';

/** Returns the "Sign in again" action if that resolves `failure`. */
export function useSignInAction({
  kind,
}: SyncFailure): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  return kind === 'unauthenticated' || kind === 'consentMissing'
    ? { label: t('actions.signIn'), onPress: () => dispatch(requireSignIn()) }
    : undefined;
}
