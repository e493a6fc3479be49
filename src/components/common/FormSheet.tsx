import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  isValid: boolean;
  save: Action<[]>;
  onClose(): void;
  children: ReactNode;
}

/** A sheet of fields with a Save button, which asks before it discards changes. Open while it is mounted. */
export function FormSheet({
  title,
  isDirty,
  isValid,
  save,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <BottomSheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      {children}
      <Button
        label={t('save')}
        isDisabled={!isValid}
        isLoading={save.isRunning}
        onPress={save.run}
      />
      {isConfirmingClose && (
        <DiscardChangesDialog
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </BottomSheet>
  );
}
