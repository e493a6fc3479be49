import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { getTypedDigits } from '../../services/contacts/mobileNumberFormat';
import { createMobileNumberSchema } from '../../services/contacts/mobileNumberSchema';
import { FormSheet } from '../common/FormSheet';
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
  const { t, i18n } = useTranslation('masters');
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: yupResolver(createMobileNumberSchema(i18n)),
    defaultValues: { mobileNumber: getTypedDigits(mobileNumber) },
  });
  const save = useAction(handleSubmit(form => onSubmit(form.mobileNumber)));

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      isValid={formState.isValid}
      save={save}
      onClose={onClose}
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
    </FormSheet>
  );
}
