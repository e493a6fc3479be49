import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Landmark from 'lucide-react-native/icons/landmark';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAbbreviatedRupees } from '../../accounting/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HomeFigures } from '../../services/home/homeFigures';
import { spacing } from '../../theme';
import { FigureCard } from './FigureCard';

function describeSalesChange(
  t: TFunction<'home'>,
  { amount, previousAmount }: HomeFigures['monthSales'],
): string {
  if (previousAmount <= 0) {
    return t('figures.upToToday');
  }
  const percent = Math.round(
    (100 * (amount - previousAmount)) / previousAmount,
  );
  return t(percent < 0 ? 'figures.salesDown' : 'figures.salesUp', {
    percent: Math.abs(percent),
  });
}

export function FigureCards({
  figures,
}: {
  figures: HomeFigures;
}): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { receivableAmount, payableAmount, cashAndBank, monthSales } = figures;
  return (
    <View style={styles.grid}>
      <FigureCard
        icon={ArrowDownLeft}
        tone="success"
        label={t('figures.receivable')}
        value={formatAbbreviatedRupees(receivableAmount)}
        caption={t('figures.toCollect')}
        onPress={() => navigation.push('Outstanding', { side: 'receivable' })}
      />
      <FigureCard
        icon={ArrowUpRight}
        tone="danger"
        label={t('figures.payable')}
        value={formatAbbreviatedRupees(Math.abs(payableAmount))}
        caption={t('figures.toPay')}
        onPress={() => navigation.push('Outstanding', { side: 'payable' })}
      />
      <FigureCard
        icon={Landmark}
        tone="primary"
        label={t('figures.cashAndBank')}
        value={formatAbbreviatedRupees(Math.abs(cashAndBank.balance))}
        caption={t(
          cashAndBank.balance < 0 ? 'figures.overdrawn' : 'figures.available',
        )}
        onPress={() =>
          navigation.push('CashBankBook', { period: cashAndBank.period })
        }
      />
      <FigureCard
        icon={ChartColumn}
        tone="warning"
        label={t('figures.monthSales')}
        value={formatAbbreviatedRupees(monthSales.amount)}
        caption={describeSalesChange(t, monthSales)}
        onPress={() =>
          navigation.push('Register', {
            kind: 'sales',
            period: monthSales.period,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
