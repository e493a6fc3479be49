import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import {
  createPrefixSchema,
  getNextBillNumber,
  setBillPrefix,
} from '../../services/pos/billNumbers';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { FormTextField } from '../common/FormTextField';

interface PrefixSheetProps {
  prefix: string;
  onClose(): void;
}

export function PrefixSheet({
  prefix,
  onClose,
}: PrefixSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['pos', 'common']);
  const company = useCompany();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: yupResolver(createPrefixSchema(i18n)),
    defaultValues: { prefix },
  });
  const save = useAction(
    handleSubmit(async values => {
      await setBillPrefix(company.account, values.prefix);
      showSuccessToast(
        t('prefix.nextNumber', { number: await getNextBillNumber(company) }),
      );
      onClose();
    }),
  );
  return (
    <BottomSheet
      title={t('prefix.title')}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="prefix"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('prefix.label')}
        hint={t('prefix.hint')}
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
