import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useCompany } from '../../hooks/useCompany';
import {
  type LedgerContact,
  setMobileOverride,
} from '../../services/contacts/ledgerContact';
import { MobileNumberFormSheet } from './MobileNumberFormSheet';

interface MobileNumberSheetProps {
  contact: LedgerContact;
  /** Receives the stored E.164 number. The caller closes the sheet. */
  onSaved(mobileNumber: string): void;
  onClose(): void;
}

/** Stores an override of the ledger's mobile number. Open while it is mounted. */
export function MobileNumberSheet({
  contact,
  onSaved,
  onClose,
}: MobileNumberSheetProps): ReactElement {
  const { t } = useTranslation('masters');
  const company = useCompany();

  async function saveOverride(mobileNumber: string): Promise<void> {
    await setMobileOverride(company, contact.ledgerId, mobileNumber);
    showSuccessToast(t('mobile.saved'));
    onSaved(mobileNumber);
  }

  return (
    <MobileNumberFormSheet
      title={contact.name}
      hint={t('mobile.hint')}
      mobileNumber={contact.mobileNumbers[0]}
      onSubmit={saveOverride}
      onClose={onClose}
    />
  );
}
