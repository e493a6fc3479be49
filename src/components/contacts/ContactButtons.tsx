import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharingAllowed } from '../../hooks/auth/useSharingAllowed';
import type { ContactAction } from '../../hooks/contacts/useContactActions';
import { IconButton } from '../common/IconButton';

const ICONS = { call: Phone, message: MessageCircle, remind: BellRing };

interface ContactButtonsProps {
  ledgerId: string;
  name: string;
  actions: readonly ContactAction[];
  /** `startAction` of `useContactActions`. */
  onAction(action: ContactAction, ledgerId: string): void;
}

export function ContactButtons({
  ledgerId,
  name,
  actions,
  onAction,
}: ContactButtonsProps): ReactElement {
  const { t } = useTranslation(['masters', 'auth']);
  const isSharingAllowed = useSharingAllowed();
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <IconButton
          key={action}
          icon={ICONS[action]}
          label={t(`actions.${action}`, { name })}
          disabledReason={
            action === 'remind' && !isSharingAllowed
              ? t('auth:sharingDisabled')
              : undefined
          }
          onPress={() => onAction(action, ledgerId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
