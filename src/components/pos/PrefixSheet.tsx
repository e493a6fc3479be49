import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { getNextBillNumber } from '../../services/pos/billNumbers';
import {
  createPrefixSchema,
  setBillPrefix,
} from '../../services/pos/billPrefix';
import { FormSheet } from '../common/FormSheet';
import { FormTextField } from '../common/FormTextField';

interface PrefixSheetProps {
  prefix: string;
  onClose(): void;
}

export function PrefixSheet({
  prefix,
  onClose,
}: PrefixSheetProps): ReactElement {
  const { t, i18n } = useTranslation('pos');
  const company = useCompany();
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
    <FormSheet
      title={t('prefix.title')}
      isDirty={formState.isDirty}
      isValid={formState.isValid}
      save={save}
      onClose={onClose}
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
    </FormSheet>
  );
}
