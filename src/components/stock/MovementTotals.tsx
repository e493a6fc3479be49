import type { Paise, Quantity } from '@lekhapal/workbook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import type { ItemPeriodBalance } from '../../services/stock/itemMovement';
import { LabelledValue } from '../common/LabelledValue';

export function MovementTotals({
  balance,
}: {
  balance: ItemPeriodBalance;
}): ReactElement {
  const { t } = useTranslation(['stock', 'financial']);

  function describeTotal(
    name: string,
    quantity: Quantity,
    value: Paise,
  ): { label: string; value: string } {
    return {
      label: `${name} · ${formatQuantity(quantity, balance.unit)}`,
      value: formatRupees(value),
    };
  }

  return (
    <>
      <LabelledValue
        {...describeTotal(
          t('financial:opening'),
          balance.openingQuantity,
          balance.openingValue,
        )}
      />
      <LabelledValue
        {...describeTotal(
          t('inward'),
          balance.inwardQuantity,
          balance.inwardValue,
        )}
      />
      <LabelledValue
        {...describeTotal(
          t('outward'),
          balance.outwardQuantity,
          balance.outwardValue,
        )}
      />
      <LabelledValue
        {...describeTotal(
          t('closing'),
          balance.closingQuantity,
          balance.closingValue,
        )}
        isEmphasized
      />
    </>
  );
}
