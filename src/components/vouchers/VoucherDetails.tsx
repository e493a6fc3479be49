import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { formatBalance, formatRupees } from '../../accounting/money';
import { getFinancialYear } from '../../accounting/periods';
import { formatQuantity } from '../../accounting/quantities';
import {
  getLedgerPostings,
  type LedgerPosting,
  type VoucherDetail,
  type VoucherItem,
} from '../../accounting/voucherDetail';
import { formatPercent, formatRate } from '../../documents/printFormats';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ReportRow } from '../common/ReportRow';
import { SectionTitle } from '../common/SectionTitle';
import { VoucherSummaryCard } from './VoucherSummaryCard';

type VoucherLine = VoucherItem | LedgerPosting;

/** `10 Nos × ₹100.00 − 5% · GST 18%` */
function describeItem({
  quantity,
  unit,
  rate,
  discountPercent,
  gstRate,
}: VoucherItem): string {
  return [
    quantity && formatQuantity(quantity, unit),
    rate && `× ₹${formatRate(rate)}`,
    discountPercent && `− ${formatPercent(discountPercent)}`,
    gstRate && `· GST ${formatPercent(gstRate)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Opens the item's or ledger's report for the financial year of `voucher`. */
function VoucherLineRow({
  voucher,
  line,
}: {
  voucher: VoucherDetail;
  line: VoucherLine;
}): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const period = getFinancialYear(voucher.date, useCompanyOverview().fyStart);
  if ('itemId' in line) {
    return (
      <ReportRow
        title={line.name}
        subtitle={describeItem(line)}
        amount={formatRupees(line.amount)}
        onPress={() =>
          navigation.push('ItemMovement', { itemId: line.itemId, period })
        }
      />
    );
  }
  return (
    <ReportRow
      title={line.name}
      amount={formatBalance(line.amount)}
      onPress={() =>
        navigation.push('LedgerStatement', { ledgerId: line.ledgerId, period })
      }
    >
      {line.bills.map(({ reference, amount }, index) => (
        <AppText key={index} variant="caption" color="secondaryText">
          {t('message.against', { reference, amount: formatBalance(amount) })}
        </AppText>
      ))}
    </ReportRow>
  );
}

export function VoucherDetails({
  voucher,
}: {
  voucher: VoucherDetail;
}): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const sections = [
    { title: t('voucher.items'), data: voucher.items },
    { title: t('voucher.ledgers'), data: getLedgerPostings(voucher.entries) },
  ];
  return (
    <SectionList<VoucherLine, { title: string }>
      sections={sections.filter(section => section.data.length > 0)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<VoucherSummaryCard voucher={voucher} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionTitle}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          <VoucherLineRow voucher={voucher} line={item} />
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  content: { padding: spacing.medium },
  sectionTitle: { paddingTop: spacing.medium, paddingBottom: spacing.small },
  row: {
    paddingHorizontal: spacing.tiny,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 0,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  lastRow: {
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
}));
