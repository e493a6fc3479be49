import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import {
  type LedgerContact,
  setMobileOverride,
} from '../../services/contacts/ledgerContact';
import { getTypedDigits } from '../../services/contacts/mobileNumberFormat';
import { createMobileNumberSchema } from '../../services/contacts/mobileNumberSchema';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { FormTextField } from '../common/FormTextField';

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
  const { t, i18n } = useTranslation(['masters', 'common']);
  const company = useCompany();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: yupResolver(createMobileNumberSchema(i18n)),
    defaultValues: {
      mobileNumber: getTypedDigits(contact.mobileNumbers[0] ?? ''),
    },
  });
  const save = useAction(
    handleSubmit(async ({ mobileNumber }) => {
      await setMobileOverride(company, contact.ledgerId, mobileNumber);
      showSuccessToast(t('mobile.saved'));
      onSaved(mobileNumber);
    }),
  );

  return (
    <BottomSheet
      title={contact.name}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="mobileNumber"
        inputMode="tel"
        label={t('mobile.label')}
        hint={t('mobile.hint')}
        onSubmitEditing={() => save.run()}
      />
      <Button
        label={t('common:save')}
        isDisabled={!formState.isValid}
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
