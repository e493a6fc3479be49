import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  closeLabel?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a destructive action. Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  closeLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay position="center" onClose={onClose}>
      <Card role="alertdialog" title={title} style={styles.dialog}>
        <AppText color="secondaryText">{message}</AppText>
        <ButtonRow>
          <Button
            variant="secondary"
            label={closeLabel ?? t('cancel')}
            onPress={onClose}
          />
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.extraLarge },
});
