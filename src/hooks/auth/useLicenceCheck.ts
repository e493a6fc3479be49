import { useTranslation } from 'react-i18next';
import { verifySession } from '../../store/sessionThunks';
import { showErrorToast, showSuccessToast } from '../toasts';
import { type Action, useAction } from '../useAction';
import { useAppDispatch } from '../useStore';

export function useLicenceCheck(): Action<[]> {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  return useAction(async () => {
    const outcome = await dispatch(verifySession());
    if (outcome === 'refreshed') {
      showSuccessToast(t('licence.refreshed'));
    } else if (outcome === 'unreachable') {
      showErrorToast(t('licence.unreachable'));
    }
  });
}
