import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAccountQuery } from '../../hooks/useQueries';
import type { BotLogEntry } from '../../services/bot/botLog';
import {
  linkSender,
  listOtherAllowedParties,
  type LinkTarget,
} from '../../services/bot/senderLink';
import {
  formatMobileNumber,
  formatMobileNumbers,
} from '../../services/contacts/mobileNumberFormat';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MobileNumberFormSheet } from '../contacts/MobileNumberFormSheet';
import { NumberChips } from '../sharing/NumberChips';

interface LinkConfirmationSheetProps {
  entry: BotLogEntry;
  target: LinkTarget;
  ownerNumbers: string[];
  onClose(): void;
}

/** Asks for the number first if neither the chat nor the party has one. */
export function LinkConfirmationSheet({
  entry,
  target,
  ownerNumbers,
  onClose,
}: LinkConfirmationSheetProps): ReactElement {
  const { t } = useTranslation(['bot', 'masters']);
  const account = useAccount();
  const name = target.kind === 'party' ? target.party.name : t('owners.one');
  const targetNumbers =
    target.kind === 'party' ? target.party.mobileNumbers : ownerNumbers;
  const [mobileNumber, setMobileNumber] = useState(
    entry.mobileNumber ?? targetNumbers[0] ?? '',
  );
  const { data: otherPartyNames = [] } = useAccountQuery(
    ['otherAllowedParties', name, mobileNumber],
    () => listOtherAllowedParties(account, target, mobileNumber),
  );
  const link = useAction(async () => {
    await linkSender(account, entry, target, mobileNumber);
    showSuccessToast(t('link.done'));
    onClose();
  });

  if (mobileNumber === '') {
    return (
      <MobileNumberFormSheet
        title={name}
        hint={t('masters:mobile.hint')}
        onSubmit={async number => setMobileNumber(number)}
        onClose={onClose}
      />
    );
  }
  const values = {
    name,
    senderName: entry.senderName,
    mobileNumber: formatMobileNumber(mobileNumber),
  };
  const replacesNumbers =
    targetNumbers.length > 0 && !targetNumbers.includes(mobileNumber);
  return (
    <BottomSheet title={name} onClose={onClose}>
      {entry.mobileNumber === null && targetNumbers.length > 1 && (
        <NumberChips
          mobileNumbers={targetNumbers}
          value={mobileNumber}
          onChange={setMobileNumber}
        />
      )}
      <AppText>{t(`link.effects.${target.kind}`, values)}</AppText>
      {replacesNumbers && (
        <AppText>
          {t('link.replaces', {
            mobileNumbers: formatMobileNumbers(targetNumbers),
          })}
        </AppText>
      )}
      {target.kind === 'party' && ownerNumbers.includes(mobileNumber) && (
        <AppText color="danger">{t('link.alsoOwner')}</AppText>
      )}
      {otherPartyNames.length > 0 && (
        <AppText color="danger">
          {t('link.alsoParties', { names: otherPartyNames.join(', ') })}
        </AppText>
      )}
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('link.warningTitle')}
        message={t(
          entry.mobileNumber === null ? 'link.checkChat' : 'link.checkNumber',
          values,
        )}
      />
      <Button
        label={t('link.confirm')}
        isLoading={link.isRunning}
        onPress={link.run}
      />
    </BottomSheet>
  );
}
