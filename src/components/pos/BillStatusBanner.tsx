import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PosBill } from '../../database/account/posBillQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { Banner } from '../common/Banner';

/** Explains why a bill cannot be edited. */
export function BillStatusBanner({
  bill,
}: {
  bill: PosBill;
}): ReactElement | null {
  const { t } = useTranslation('pos');
  const navigation = useAppNavigation();
  const { workbookId } = useCompany();
  const { status, tallyVoucherId: voucherId } = bill;
  const action =
    voucherId !== null && bill.tallyWorkbookId === workbookId
      ? {
          label: t('bill.openVoucher'),
          onPress: () => navigation.push('Voucher', { voucherId }),
        }
      : undefined;

  if (status === 'inTally') {
    return (
      <Banner
        tone="success"
        icon={Lock}
        message={t('bill.inTally')}
        action={action}
      />
    );
  }
  if (status === 'cancelled') {
    return (
      <Banner
        tone="danger"
        icon={Ban}
        message={
          voucherId === null ? t('bill.cancelled') : t('bill.cancelledInTally')
        }
        action={action}
      />
    );
  }
  return null;
}
