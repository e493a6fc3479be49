import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBubbleSend } from '../../hooks/bubble/useBubbleSend';
import type { BubbleScreenProps } from '../../platform/bubble';
import type { CompanyContext } from '../../services/companyContext';
import {
  type LedgerContact,
  setMobileOverride,
} from '../../services/contacts/ledgerContact';
import { formatMobileNumber } from '../../services/contacts/mobileNumberFormat';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InitialDisc } from '../common/InitialDisc';
import { DemoContactSheet } from '../contacts/DemoContactSheet';
import { MobileNumberFormSheet } from '../contacts/MobileNumberFormSheet';
import { NumberChips } from '../sharing/NumberChips';
import { ActionGrid } from './ActionGrid';

interface PartyActionsProps {
  company: CompanyContext;
  party: LedgerContact;
  chat: BubbleScreenProps;
}

/** Shows the stored number that a PDF goes to, which need not be the open chat's. */
export function PartyActions({
  company,
  party,
  chat,
}: PartyActionsProps): ReactElement {
  const { t } = useTranslation('masters');
  const [mobileNumber, setMobileNumber] = useState(
    party.mobileNumbers[0] ?? '',
  );
  const [isAddingNumber, setIsAddingNumber] = useState(false);
  const { ledgerId, name } = party;
  const sending = useBubbleSend(company, {
    ledgerId,
    name,
    mobileNumber,
    ...chat,
  });

  async function saveNumber(number: string): Promise<void> {
    await setMobileOverride(company, ledgerId, number);
    setMobileNumber(number);
    setIsAddingNumber(false);
  }

  return (
    <>
      <View style={styles.party}>
        <InitialDisc name={name} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText color="secondaryText">
            {formatMobileNumber(mobileNumber) || t('mobile.none')}
          </AppText>
        </View>
      </View>
      {party.mobileNumbers.length > 1 && (
        <NumberChips
          mobileNumbers={party.mobileNumbers}
          value={mobileNumber}
          onChange={setMobileNumber}
        />
      )}
      {mobileNumber ? (
        <ActionGrid {...sending} />
      ) : (
        <Button
          label={t('mobile.add')}
          onPress={() => setIsAddingNumber(true)}
        />
      )}
      {isAddingNumber && (
        <MobileNumberFormSheet
          title={name}
          hint={t('mobile.hint')}
          onSubmit={saveNumber}
          onClose={() => setIsAddingNumber(false)}
        />
      )}
      {sending.demoDocument && (
        <DemoContactSheet
          kind="message"
          name={name}
          mobileNumber={mobileNumber}
          message={sending.demoDocument.message}
          fileName={sending.demoDocument.fileName}
          onClose={sending.closeDemoDocument}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  party: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
