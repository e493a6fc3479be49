import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type ContactAction,
  useContactActions,
} from '../../hooks/contacts/useContactActions';
import { useCompanyQuery } from '../../hooks/useQueries';
import { getLedgerContact } from '../../services/contacts/ledgerContact';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { InitialDisc } from '../common/InitialDisc';
import { ContactActionSheets } from './ContactActionSheets';
import { ContactButtons } from './ContactButtons';
import { MobileNumberSheet } from './MobileNumberSheet';

interface PartyBannerProps {
  ledgerId: string;
  actions?: readonly ContactAction[];
}

/** The contact details above a ledger's report. Renders nothing for a non-party ledger without a number. */
export function PartyBanner({
  ledgerId,
  actions = ['call', 'message'],
}: PartyBannerProps): ReactElement | null {
  const { t } = useTranslation('masters');
  const styles = useStyles();
  const contactActions = useContactActions();
  const [isEditing, setIsEditing] = useState(false);
  const { data: contact } = useCompanyQuery(
    ['ledgerContact', ledgerId],
    company => getLedgerContact(company, ledgerId),
  );

  const numbers = contact?.mobileNumbers.map(formatMobileNumber) ?? [];
  const hasNumber = numbers.length > 0;
  if (!contact || !(contact.isParty || hasNumber)) {
    return null;
  }
  const closeEditor = (): void => setIsEditing(false);
  return (
    <View style={styles.banner}>
      <InitialDisc name={contact.name} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {contact.name}
        </AppText>
        <AppText variant="caption" color="neutral">
          {hasNumber ? numbers.join('\n') : t('mobile.none')}
        </AppText>
      </View>
      {hasNumber ? (
        <ContactButtons
          ledgerId={ledgerId}
          name={contact.name}
          actions={actions}
          onAction={contactActions.startAction}
        />
      ) : (
        <IconButton
          icon={CirclePlus}
          label={t('mobile.addFor', { name: contact.name })}
          onPress={() => setIsEditing(true)}
        />
      )}
      <ContactActionSheets actions={contactActions} />
      {isEditing && (
        <MobileNumberSheet
          contact={contact}
          onSaved={closeEditor}
          onClose={closeEditor}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.small,
    paddingLeft: spacing.medium,
    paddingRight: spacing.tiny,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1, paddingLeft: spacing.medium },
}));
