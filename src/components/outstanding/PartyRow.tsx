import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgeingSlab } from '../../accounting/ageing';
import { formatBalance, formatRupees } from '../../accounting/money';
import {
  CONTACT_ACTIONS,
  type ContactActions,
} from '../../hooks/contacts/useContactActions';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import {
  formatBillAge,
  formatShortSlab,
} from '../../services/outstanding/outstandingText';
import type { OutstandingParty } from '../../services/outstanding/partyWiseReport';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ReportRow } from '../common/ReportRow';
import { ContactButtons } from '../contacts/ContactButtons';

interface PartyRowProps {
  party: OutstandingParty;
  slabs: readonly AgeingSlab[];
  onPress(): void;
  onAction: ContactActions['startAction'];
}

export function PartyRow({
  party,
  slabs,
  onPress,
  onAction,
}: PartyRowProps): ReactElement {
  const { t, i18n } = useTranslation(['outstanding', 'masters']);
  const billsText = party.isAdvance
    ? t('advance')
    : t('billCount', { count: party.billCount });
  return (
    <View>
      <ReportRow
        isEmphasized
        title={party.name}
        subtitle={
          party.mobileNumber
            ? formatMobileNumber(party.mobileNumber)
            : t('masters:mobile.none')
        }
        amount={formatBalance(party.amount)}
        amountCaption={`${billsText} · ${formatBillAge(i18n, party)}`}
        onPress={onPress}
      >
        <View style={styles.slabs}>
          {slabs.map(
            (slab, index) =>
              party.slabAmounts[index] !== 0 && (
                <View key={slab.minAge} style={styles.slab}>
                  <AppText variant="caption" color="secondaryText">
                    {formatShortSlab(slab)}
                  </AppText>
                  <AppText variant="caption">
                    {formatRupees(Math.abs(party.slabAmounts[index]))}
                  </AppText>
                </View>
              ),
          )}
        </View>
      </ReportRow>
      {/* A sibling of the row, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.buttons}>
        <ContactButtons
          ledgerId={party.ledgerId}
          name={party.name}
          actions={CONTACT_ACTIONS}
          onAction={onAction}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slabs: {
    minHeight: MIN_TOUCH_SIZE - spacing.large,
    justifyContent: 'center',
    marginRight: CONTACT_ACTIONS.length * MIN_TOUCH_SIZE,
  },
  slab: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  buttons: { position: 'absolute', right: 0, bottom: 0 },
});
