import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COPY_LABELS, type PrintConfig } from '../../documents/printConfig';
import { getStandardSalesTitle } from '../../documents/voucher/voucherTitle';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { SegmentedControl } from '../common/SegmentedControl';

const MAX_TITLE_LENGTH = 40;

const COPY_COUNT_OPTIONS = COPY_LABELS.map((_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function TitleAndCopiesCard({
  control,
}: {
  control: Control<PrintConfig>;
}): ReactElement {
  const { t } = useTranslation('documents');
  const company = useCompanyOverview();
  const { field } = useController({ control, name: 'copyCount' });
  return (
    <Card title={t('printConfig.copies')}>
      <SegmentedControl
        options={COPY_COUNT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="caption" color="secondaryText">
        {t('printConfig.copiesHint')}
      </AppText>
      <FormTextField
        control={control}
        name="title"
        label={t('printConfig.fields.title')}
        placeholder={getStandardSalesTitle(company)}
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
      />
    </Card>
  );
}
