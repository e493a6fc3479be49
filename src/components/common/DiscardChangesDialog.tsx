import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  onConfirm(): void;
  onClose(): void;
}

/** Asks before typed text is lost. Open while it is mounted. */
export function DiscardChangesDialog(
  props: DiscardChangesDialogProps,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      closeLabel={t('discard.keepEditing')}
    />
  );
}
