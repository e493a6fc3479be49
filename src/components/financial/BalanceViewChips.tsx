import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BalanceViewOptions } from '../../services/financial/reportContext';
import { Chip } from '../common/Chip';

interface BalanceViewChipsProps {
  options: BalanceViewOptions;
  onChange(options: BalanceViewOptions): void;
}

export function BalanceViewChips({
  options,
  onChange,
}: BalanceViewChipsProps): ReactElement {
  const { t } = useTranslation('financial');
  const { hasMovement, includesEmptyRows } = options;
  return (
    <>
      <Chip
        label={t('options.movement')}
        isSelected={hasMovement}
        onPress={() => onChange({ ...options, hasMovement: !hasMovement })}
      />
      <Chip
        label={t('options.emptyRows')}
        isSelected={includesEmptyRows}
        onPress={() =>
          onChange({ ...options, includesEmptyRows: !includesEmptyRows })
        }
      />
    </>
  );
}
