import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import {
  type LedgerContact,
  removeMobileOverride,
} from '../../services/contacts/ledgerContact';
import { formatMobileNumbers } from '../../services/contacts/mobileNumberFormat';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MobileNumberSheet } from '../contacts/MobileNumberSheet';

/** Edits the override of a ledger's mobile number, or removes it. */
export function MobileNumberMenu({
  contact,
}: {
  contact: LedgerContact;
}): ReactElement {
  const { t } = useTranslation('masters', { keyPrefix: 'mobile' });
  const company = useCompany();
  const [openModal, setOpenModal] = useState<'editor' | 'reset' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const reset = useAction(async () => {
    closeModal();
    await removeMobileOverride(company, contact.ledgerId);
    showSuccessToast(t('resetDone'));
  });
  const numbersText = formatMobileNumbers(contact.mobileNumbers);
  const tallyNumbersText = formatMobileNumbers(contact.tallyMobileNumbers);

  return (
    <>
      <MenuGroup>
        <MenuLink
          icon={Pencil}
          label={numbersText ? t('edit') : t('add')}
          description={contact.hasOverride ? t('overridden') : undefined}
          onPress={() => setOpenModal('editor')}
        />
        {contact.hasOverride && (
          <MenuLink
            icon={RotateCcw}
            tone="warning"
            label={t('reset')}
            description={tallyNumbersText || t('noneInTally')}
            onPress={() => setOpenModal('reset')}
          />
        )}
      </MenuGroup>
      {openModal === 'editor' && (
        <MobileNumberSheet
          contact={contact}
          onSaved={closeModal}
          onClose={closeModal}
        />
      )}
      {openModal === 'reset' && (
        <ConfirmDialog
          title={t('reset')}
          message={t('resetConfirmation', { mobileNumber: numbersText })}
          confirmLabel={t('resetConfirm')}
          onConfirm={reset.run}
          onClose={closeModal}
        />
      )}
    </>
  );
}
