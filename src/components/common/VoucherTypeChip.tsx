import { VOUCHER_TYPES, type VoucherType } from '@lekhapal/workbook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionChip } from './OptionChip';

interface VoucherTypeChipProps {
  /** Undefined stands for all types. */
  voucherType: VoucherType | undefined;
  onChange(voucherType: VoucherType | undefined): void;
}

export function VoucherTypeChip({
  voucherType,
  onChange,
}: VoucherTypeChipProps): ReactElement {
  const { t } = useTranslation();
  const typeOptions = VOUCHER_TYPES.map(value => ({
    value,
    label: t(`voucherTypes.${value}`),
  }));
  return (
    <OptionChip
      title={t('columns.voucherType')}
      options={[
        { value: undefined, label: t('allVoucherTypes') },
        ...typeOptions,
      ]}
      value={voucherType}
      onChange={onChange}
    />
  );
}
