import { useEffect, useEffectEvent } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { BillDetails } from '../../accounting/pos/billDetails';
import { logError } from '../../services/logError';
import type { BillEditor } from '../../services/pos/billEditor';
import { showErrorToast } from '../toasts';

const DEBOUNCE_MS = 500;

/**
 * Saves the form's values as a draft after each change. A pending change is saved at once when the
 * form closes or the app leaves the foreground, where Android pauses timers.
 */
export function useDraftAutosave(
  editor: BillEditor,
  subscribe: UseFormSubscribe<BillDetails>,
): void {
  const { t } = useTranslation('pos');
  const reportFailure = useEffectEvent((error: unknown) => {
    logError('Draft autosave', error);
    showErrorToast(t('form.draftFailed'));
  });

  useEffect(() => {
    let pendingDetails: BillDetails | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushDraft(): void {
      clearTimeout(timer);
      if (pendingDetails) {
        editor.saveDraft(pendingDetails).catch(error => reportFailure(error));
        pendingDetails = null;
      }
    }

    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        pendingDetails = values;
        clearTimeout(timer);
        timer = setTimeout(flushDraft, DEBOUNCE_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      flushDraft,
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushDraft();
    };
  }, [editor, subscribe]);
}
