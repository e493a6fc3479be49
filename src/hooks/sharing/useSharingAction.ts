import { useTranslation } from 'react-i18next';
import { describeDocumentError } from '../../services/documents/documentError';
import { useSharingAllowed } from '../auth/useSharingAllowed';
import { type Action, useAction } from '../useAction';

export interface SharingAction<
  Arguments extends unknown[],
> extends Action<Arguments> {
  /** Set once the licence has ended. */
  disabledReason: string | undefined;
}

/** `useAction` for an operation that shares or sends. A refusal shows its own message. */
export function useSharingAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
): SharingAction<Arguments> {
  const { t } = useTranslation('auth');
  const isAllowed = useSharingAllowed();
  const action = useAction(operation, describeDocumentError);
  return {
    ...action,
    disabledReason: isAllowed ? undefined : t('sharingDisabled'),
  };
}
