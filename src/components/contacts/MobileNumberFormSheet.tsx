import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { getTypedDigits } from '../../services/contacts/mobileNumberFormat';
import { createMobileNumberSchema } from '../../services/contacts/mobileNumberSchema';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { FormTextField } from '../common/FormTextField';

interface MobileNumberFormSheetProps {
  title: string;
  hint: string;
  /** The initial value, in E.164 format. */
  mobileNumber?: string;
  /** Receives a valid E.164 number. The caller closes the sheet. */
  onSubmit(mobileNumber: string): Promise<void>;
  onClose(): void;
}

/** Asks for one mobile number. Open while it is mounted. */
export function MobileNumberFormSheet({
  title,
  hint,
  mobileNumber = '',
  onSubmit,
  onClose,
}: MobileNumberFormSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['masters', 'common']);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: yupResolver(createMobileNumberSchema(i18n)),
    defaultValues: { mobileNumber: getTypedDigits(mobileNumber) },
  });
  const save = useAction(handleSubmit(form => onSubmit(form.mobileNumber)));

  return (
    <BottomSheet
      title={title}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="mobileNumber"
        inputMode="tel"
        label={t('mobile.label')}
        hint={hint}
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
