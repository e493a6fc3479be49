import { useTranslation } from 'react-i18next';
import { describeBillError } from '../../services/pos/billError';
import { type Action, useAction } from '../useAction';

/** `useAction` for an operation that changes a bill. A refusal shows its own message. */
export function useBillAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { i18n } = useTranslation();
  return useAction(operation, error => describeBillError(i18n, error));
}
