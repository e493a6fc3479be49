import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { PaymentDetails, PrintConfig } from '../../documents/printConfig';
import { getPaymentDetails } from '../../documents/printContext';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';

const MAX_FIELD_LENGTH = 80;

const FIELDS: ({ name: keyof PaymentDetails } & Pick<
  TextInputProps,
  'autoCapitalize' | 'keyboardType'
>)[] = [
  { name: 'bankAccountNumber', keyboardType: 'number-pad' },
  { name: 'bankIfsc', autoCapitalize: 'characters' },
  { name: 'bankName', autoCapitalize: 'words' },
  { name: 'bankBranch', autoCapitalize: 'words' },
  { name: 'upiId', autoCapitalize: 'none', keyboardType: 'email-address' },
];

interface PaymentDetailsCardProps {
  control: Control<PrintConfig>;
  config: PrintConfig;
}

/** An empty field's placeholder is the value that prints in its place. */
export function PaymentDetailsCard({
  control,
  config,
}: PaymentDetailsCardProps): ReactElement {
  const { t } = useTranslation('documents');
  const printedDetails = getPaymentDetails({
    company: useCompanyOverview(),
    config,
  });
  return (
    <Card title={t('printConfig.payment')}>
      <AppText variant="caption" color="secondaryText">
        {t('printConfig.paymentHint')}
      </AppText>
      {FIELDS.map(field => (
        <FormTextField
          key={field.name}
          {...field}
          control={control}
          label={t(`printConfig.fields.${field.name}`)}
          placeholder={printedDetails[field.name]}
          autoCorrect={false}
          maxLength={MAX_FIELD_LENGTH}
        />
      ))}
    </Card>
  );
}
