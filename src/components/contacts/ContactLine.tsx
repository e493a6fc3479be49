import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContactAction } from '../../hooks/contacts/useContactActions';
import type { LedgerContact } from '../../services/contacts/ledgerContact';
import { formatMobileNumbers } from '../../services/contacts/mobileNumberFormat';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ContactButtons } from './ContactButtons';

interface ContactLineProps {
  contact: LedgerContact;
  /** `startAction` of `useContactActions`. */
  onAction(action: ContactAction, ledgerId: string): void;
}

/** A ledger's mobile numbers with Call and Message, directly below its report row. */
export function ContactLine({
  contact,
  onAction,
}: ContactLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="caption" color="secondaryText" style={styles.numbers}>
        {formatMobileNumbers(contact.mobileNumbers)}
      </AppText>
      <ContactButtons
        ledgerId={contact.ledgerId}
        name={contact.name}
        actions={['call', 'message']}
        onAction={onAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.medium,
    paddingLeft: spacing.medium,
  },
  numbers: { flex: 1 },
});
