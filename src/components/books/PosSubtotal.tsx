import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import type { VoucherListTotal } from '../../services/books/voucherList';
import { CaptionFigures } from '../common/CaptionFigures';

/** The part of `total` that is not in Tally yet. Renders nothing without POS bills. */
export function PosSubtotal({
  total,
}: {
  total: VoucherListTotal;
}): ReactElement | null {
  const { t } = useTranslation('books');
  const { voucherCount, totalAmount } = total.posSubtotal;
  return voucherCount === 0 ? null : (
    <CaptionFigures
      figures={[{ label: t('posSubtotal'), value: formatRupees(totalAmount) }]}
    />
  );
}
