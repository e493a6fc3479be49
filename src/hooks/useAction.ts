import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '../services/logError';
import { showErrorToast } from './toasts';

export interface Action<Arguments extends unknown[]> {
  isRunning: boolean;
  /** Never rejects. Does nothing while an earlier call is running, so a double tap acts once. */
  run(...parameters: Arguments): Promise<void>;
}

/**
 * Wraps an operation that the user starts. A failure shows a toast with the text from
 * `describeError`, or a general one if that returns undefined.
 */
export function useAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
  describeError?: (error: unknown) => string | undefined,
): Action<Arguments> {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only with the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await operation(...parameters);
    } catch (error) {
      const message = describeError?.(error);
      if (message === undefined) {
        logError('User action', error);
      }
      showErrorToast(message ?? t('errors.actionFailed'));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, run };
}
