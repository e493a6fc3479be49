import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillAction } from '../../hooks/pos/useBillAction';
import { showSuccessToast } from '../../hooks/toasts';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface BillConfirmDialogProps {
  action: 'cancel' | 'delete' | 'discard';
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Confirms and runs a destructive action on a bill. Open while it is mounted. */
export function BillConfirmDialog({
  action,
  onConfirm,
  onClose,
}: BillConfirmDialogProps): ReactElement {
  const { t } = useTranslation('pos');
  const confirm = useBillAction(async () => {
    onClose();
    await onConfirm();
    showSuccessToast(t(`confirm.${action}.done`));
  });
  return (
    <ConfirmDialog
      title={t(`confirm.${action}.title`)}
      message={t(`confirm.${action}.message`)}
      confirmLabel={t(`confirm.${action}.label`)}
      closeLabel={t('confirm.keep')}
      onConfirm={confirm.run}
      onClose={onClose}
    />
  );
}
