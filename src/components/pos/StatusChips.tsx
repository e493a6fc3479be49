import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BILL_STATUSES,
  type BillStatus,
} from '../../database/account/posBillQueries';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface StatusChipsProps {
  /** Undefined stands for every status. */
  status: BillStatus | undefined;
  onChange(status: BillStatus | undefined): void;
}

export function StatusChips({
  status,
  onChange,
}: StatusChipsProps): ReactElement {
  const { t } = useTranslation('pos');
  return (
    <ChipRow>
      {[undefined, ...BILL_STATUSES].map(value => (
        <Chip
          key={value ?? 'all'}
          label={value ? t(`statuses.${value}`) : t('list.all')}
          isSelected={value === status}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
