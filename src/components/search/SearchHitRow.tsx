import type { i18n as I18n } from 'i18next';
import BookUser from 'lucide-react-native/icons/book-user';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../accounting/dates';
import { formatRupees } from '../../accounting/money';
import type {
  NameMatch,
  VoucherMatch,
} from '../../database/books/searchQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatVoucherType } from '../../services/reports/voucherText';
import type { SearchHit } from '../../services/search/globalSearch';
import { MenuLink } from '../common/MenuLink';
import type { MenuRowContentProps } from '../common/MenuRowContent';
import { openSearchHit } from './openSearchHit';

const KIND_STYLES = {
  report: { icon: ChartColumn, tone: 'neutral' },
  ledger: { icon: BookUser, tone: 'primary' },
  item: { icon: Package, tone: 'warning' },
  voucher: { icon: ReceiptText, tone: 'success' },
} as const;

function describeMaster(
  kindText: string,
  { name, groupName }: NameMatch,
): MenuRowContentProps {
  return {
    label: name,
    description: groupName ? `${kindText} · ${groupName}` : kindText,
  };
}

function describeVoucher(
  i18n: I18n,
  voucher: VoucherMatch,
): MenuRowContentProps {
  const amountText = voucher.cancelled
    ? i18n.t('search:cancelled')
    : formatRupees(voucher.totalAmount);
  return {
    label: `${formatVoucherType(i18n, voucher)} ${voucher.number}`,
    description: [
      voucher.ledgerName,
      `${formatDate(voucher.date)} · ${amountText}`,
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

function describeHit(i18n: I18n, hit: SearchHit): MenuRowContentProps {
  switch (hit.kind) {
    case 'report':
      return {
        label: i18n.t(`search:reports.${hit.id}`),
        description: i18n.t('search:kinds.report'),
      };
    case 'voucher':
      return describeVoucher(i18n, hit);
    default:
      return describeMaster(i18n.t(`search:kinds.${hit.kind}`), hit);
  }
}

export function SearchHitRow({ hit }: { hit: SearchHit }): ReactElement {
  const { i18n } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuLink
      {...KIND_STYLES[hit.kind]}
      {...describeHit(i18n, hit)}
      onPress={() => openSearchHit(navigation, hit)}
    />
  );
}
