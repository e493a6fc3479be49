import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GstAmounts } from '../../accounting/gst';
import { formatAmount } from '../../accounting/money';
import { GST_AMOUNT_NAMES } from '../../services/books/bookTables';
import { CaptionFigures } from '../common/CaptionFigures';

/** The taxable value and each tax that is not zero. */
export function GstFigures({ amounts }: { amounts: GstAmounts }): ReactElement {
  const { t } = useTranslation('books');
  const names = GST_AMOUNT_NAMES.filter(name => amounts[name] !== 0);
  return (
    <CaptionFigures
      figures={names.map(name => ({
        label: t(`amounts.${name}`),
        value: formatAmount(amounts[name]),
      }))}
    />
  );
}
